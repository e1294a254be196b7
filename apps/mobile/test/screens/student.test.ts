import { screen } from "@testing-library/react-native";

import { choose, fill, goBack, happen, hold, tap } from "../actions";
import { YESTERDAY } from "../clock";
import { openApp, school } from "../openApp";

async function openSamsDetail(phone, user) {
  await openApp(phone, user);
  await tap(/^Sam R\.(, \d notes? today)?$/);
  await tap("Notes and charts");
}

const textsMatching = (pattern) =>
  screen.getAllByText(pattern).map((text) => text.props.children);

describe("Student Detail", () => {
  function schoolWithNotes() {
    const place = school();
    const { api, teacher, counselor, sam } = place;
    api.addNote(teacher, sam, {
      kind: "growth",
      text: "Note two",
      date: YESTERDAY,
    });
    api.addNote(counselor, sam, {
      kind: "concern",
      text: "Note three",
      tough: true,
      intensity: "low",
      before: "Recess",
      after: "A walk",
    });
    api.addNote(teacher, sam, {
      kind: "growth",
      text: "Note one",
      date: "2026-09-14",
    });
    return place;
  }

  async function onDetail() {
    const place = schoolWithNotes();
    await openSamsDetail(place.phone, place.teacher);
    return place;
  }

  test("lists notes newest first", async () => {
    await onDetail();

    expect(textsMatching(/^Note \w+$/)).toEqual([
      "Note three",
      "Note two",
      "Note one",
    ]);
  });

  test("shows earlier months after a restart offline", async () => {
    const { phone } = await onDetail();
    screen.unmount();
    phone.goOffline();

    await openSamsDetail(phone);

    expect(screen.getByText("Note one")).toBeVisible();
  });

  test("filters notes by kind", async () => {
    await onDetail();

    await choose("Concern");

    expect(textsMatching(/^Note \w+$/)).toEqual(["Note three"]);
  });

  test.each([
    /^Mr\. Okafor · /,
    "Tough moment · Low intensity",
    "Before: Recess",
    "After: A walk",
  ])("shows %s with a colleague's tough moment", async (words) => {
    await onDetail();

    expect(screen.getByText(words)).toBeVisible();
  });

  test("offers no way to edit a colleague's note", async () => {
    await onDetail();

    expect(screen.queryByLabelText(/^Edit Concern/)).toBeNull();
  });

  test("edits an own note", async () => {
    await onDetail();
    await tap("Edit Growth: Note two");
    await fill("Note", "Note mended");

    await tap("Save");

    expect(textsMatching(/^Note \w+$/)).toEqual([
      "Note three",
      "Note mended",
      "Note one",
    ]);
  });

  test("asks before an edit is thrown away", async () => {
    const { phone } = await onDetail();
    await tap("Edit Growth: Note two");
    await fill("Note", "Note mended");
    phone.confirm.mockResolvedValueOnce(false);

    await goBack();

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Note mended");
  });

  test.each([
    ["deletes a note once that is confirmed", true, 2],
    ["keeps a note whose deletion is not confirmed", false, 3],
  ])("%s", async (_, answer, notesLeft) => {
    const { api, phone, sam } = await onDetail();
    await tap("Edit Growth: Note two");
    phone.confirm.mockResolvedValueOnce(answer);

    await tap("Delete note");

    expect(api.notesFor(sam)).toHaveLength(notesLeft);
  });

  test("lets a one-touch Win stay without text when it is edited", async () => {
    const { api, phone, teacher, sam } = school();
    api.addNote(teacher, sam);
    await openSamsDetail(phone, teacher);
    await tap("Edit Win");
    await tap("Date: Today");
    await tap("Yesterday");

    await tap("Save");

    expect(api.notesFor(sam)).toMatchObject([{ text: "", date: YESTERDAY }]);
  });
});

describe("Student Edit", () => {
  async function typeNewName(name) {
    const place = school();
    await openApp(place.phone, place.teacher);
    await tap("+ Student");
    await fill("Display name", name);
    return place;
  }

  test.each([
    ["a blank name", "  ", "Enter a name."],
    [
      "41 characters",
      "a".repeat(41),
      "Shorten this to 40 characters or fewer.",
    ],
  ])("refuses %s", async (_, name, reason) => {
    await typeNewName(name);

    await tap("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(reason);
  });

  test("is ready for the next name after adding one of several", async () => {
    await typeNewName("Kai");

    await tap("Save and add another");

    expect(screen.getByText("Added Kai")).toBeVisible();
    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("");
  });

  test.each([
    ["allows a name in use after a warning", true, 2],
    ["lets a name in use be changed at the warning", false, 1],
  ])("%s", async (_, answer, classSize) => {
    const { api, phone, teacher } = await typeNewName("sam r.");
    phone.confirm.mockResolvedValueOnce(answer);

    await tap("Save");

    expect(api.studentsFor(teacher)).toHaveLength(classSize);
  });

  test("renames a student, also on the Quick Note beneath", async () => {
    const { phone, teacher } = school();
    await openSamsDetail(phone, teacher);
    await tap("Edit student");
    await fill("Display name", "Samuel R.");

    await tap("Save");

    await goBack();
    expect(screen.getByText("Samuel R.")).toBeVisible();
  });

  test("deletes a student", async () => {
    const { phone, teacher } = school();
    await openSamsDetail(phone, teacher);
    await tap("Edit student");

    await tap("Delete student");

    expect(screen.getByText("No students yet")).toBeVisible();
  });

  test("counts what a deletion would lose before it happens", async () => {
    const { phone, teacher } = school();
    await openApp(phone, teacher);
    await happen(phone.goOffline);
    await hold("Sam R.");
    screen.unmount();
    await openSamsDetail(phone);
    await tap("Edit student");

    await tap("Delete student");

    expect(phone.confirm.mock.calls[0][0].message).toMatch(
      "including 1 change not sent yet. Colleagues lose this student",
    );
  });

  test("is not offered to a recorder", async () => {
    const { phone, counselor } = school();

    await openSamsDetail(phone, counselor);

    expect(screen.queryByLabelText("Edit student")).toBeNull();
  });
});
