import { fireEvent, screen } from "@testing-library/react-native";

import {
  button,
  choose,
  fill,
  goBack,
  happen,
  pass,
  tap,
  toggle,
} from "../actions";
import { YESTERDAY } from "../clock";
import { openApp, school } from "../openApp";

async function onQuickNote() {
  const place = school();
  place.api.addStudent(place.teacher, "Kai");
  await openApp(place.phone, place.teacher);
  await tap("Sam R.");
  return place;
}

const noteField = () => screen.getByLabelText("Note");

test("it opens with the keyboard up", async () => {
  await onQuickNote();

  expect(noteField()).toHaveProp("autoFocus", true);
});

test("a note is an Observation unless another kind is chosen", async () => {
  const { api, sam } = await onQuickNote();

  await fill("Note", " Asked for a break. ");
  await tap("Send");

  expect(api.notesFor(sam)).toMatchObject([
    { kind: "observation", text: "Asked for a break." },
  ]);
});

test("a sent note can be undone from Home", async () => {
  const { api, sam } = await onQuickNote();
  await fill("Note", "Asked for a break.");
  await tap("Send");

  await tap("Undo Observation for Sam R.");

  expect(api.notesFor(sam)).toEqual([]);
});

test("a double tap on Send makes one note", async () => {
  const { api, sam } = await onQuickNote();
  await fill("Note", "Asked for a break.");
  const send = button("Send");

  await happen(() => {
    fireEvent.press(send);
    fireEvent.press(send);
  });

  expect(api.notesFor(sam)).toHaveLength(1);
});

test("a double tap on Send does not land on Undo", async () => {
  const { api, sam } = await onQuickNote();
  await fill("Note", "Asked for a break.");

  fireEvent.press(button("Send"));
  await pass(150);
  await tap("Undo Observation for Sam R.");

  expect(api.notesFor(sam)).toHaveLength(1);
});

test("the date can be changed in the form", async () => {
  const { api, sam } = await onQuickNote();
  await fill("Note", "Asked for a break.");
  await tap("Date: Today");
  await tap("Yesterday");

  await tap("Send");

  expect(api.notesFor(sam)).toMatchObject([{ date: YESTERDAY }]);
});

test.each(["Win", "Concern"])("a %s from the form needs text", async (kind) => {
  await onQuickNote();
  await choose(kind);

  await tap("Send");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Write a few words about what happened.",
  );
});

describe("520 dictated characters", () => {
  const dictated = "a".repeat(520);

  test("all stay in the field", async () => {
    await onQuickNote();

    await fill("Note", dictated);

    expect(noteField()).toHaveDisplayValue(dictated);
    expect(noteField()).not.toHaveProp("maxLength");
  });

  test("block Send with the reason", async () => {
    const { api, sam } = await onQuickNote();
    await fill("Note", dictated);

    await tap("Send");

    expect(api.notesFor(sam)).toEqual([]);
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Shorten this to 500 characters or fewer.",
    );
  });
});

test("a write that storage refuses leaves the form open with the reason", async () => {
  const { phone } = await onQuickNote();
  await fill("Note", "Asked for a break.");
  phone.storage.refuse("write");

  await tap("Send");

  expect(noteField()).toHaveDisplayValue("Asked for a break.");
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn't save/);
});

describe("a tough moment", () => {
  async function describeToughMoment() {
    const place = await onQuickNote();
    await fill("Note", "Tore up the worksheet.");
    await toggle("Tough moment");
    await choose("High");
    await fill("Before", "A timed test");
    await fill("After", "Took a walk");
    return place;
  }

  const details = {
    tough: true,
    intensity: "high",
    before: "A timed test",
    after: "Took a walk",
  };

  test.each(["Win", "Growth"])("is not offered for %s", async (kind) => {
    await onQuickNote();

    await choose(kind);

    expect(screen.queryByLabelText("Tough moment")).toBeNull();
  });

  test("keeps its details through a change of kind", async () => {
    const { api, sam } = await describeToughMoment();

    await choose("Win");
    await choose("Concern");
    await tap("Send");

    expect(api.notesFor(sam)).toMatchObject([details]);
  });

  test("is left out of a note that is sent as Growth", async () => {
    const { api, sam } = await describeToughMoment();

    await choose("Growth");
    await tap("Send");

    expect(api.notesFor(sam)).toMatchObject([
      { tough: false, intensity: null, before: null, after: null },
    ]);
  });
});

describe("a draft", () => {
  test("is kept on backing out", async () => {
    await onQuickNote();
    await fill("Note", "Half a thought");
    await goBack();

    await tap("Sam R.");

    expect(noteField()).toHaveDisplayValue("Half a thought");
  });

  test("belongs to one student", async () => {
    await onQuickNote();
    await fill("Note", "Half a thought");
    await goBack();

    await tap("Kai");

    expect(noteField()).toHaveDisplayValue("");
  });

  test("is gone once it is sent", async () => {
    await onQuickNote();
    await fill("Note", "A whole thought");
    await tap("Send");

    await tap(/^Sam R\., 1 note/);

    expect(noteField()).toHaveDisplayValue("");
  });
});
