import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { button, fill, happen, hold, pass, tap } from "../actions";
import { YESTERDAY } from "../clock";
import { pick } from "../fakePickers";
import { openApp, school } from "../openApp";

async function onHome(otherNames = []) {
  const place = school();
  for (const name of otherNames) place.api.addStudent(place.teacher, name);
  await openApp(place.phone, place.teacher);
  return place;
}

const numbered = (count) =>
  Array.from({ length: count }, (_, index) => `Student ${index}`);

test("a class that has not been downloaded does not look empty", async () => {
  const { api, phone, teacher } = school();
  api.fail(503, "GET");

  await openApp(phone, teacher);

  expect(screen.getByText("Not downloaded yet")).toBeVisible();
});

test("a download that the phone has no room for says so", async () => {
  const { phone, teacher } = school();
  phone.storage.refuse("write", "roster");

  await openApp(phone, teacher);

  expect(screen.getByText(/Free up some space/)).toBeVisible();
});

test("a first download that failed is tried again by itself", async () => {
  const { api, phone, teacher } = school();
  api.fail(503, "GET");
  await openApp(phone, teacher);
  api.recover();

  await pass(30_000);

  expect(button("Sam R.")).toBeVisible();
});

test("a student's count is of today's notes only", async () => {
  const { api, phone, teacher, counselor, sam } = school();
  api.addNote(teacher, sam);
  api.addNote(counselor, sam);
  api.addNote(teacher, sam, { date: YESTERDAY });

  await openApp(phone, teacher);

  expect(button("Sam R., 2 notes today")).toBeVisible();
});

describe("a one-touch Win", () => {
  test("is dated the new day when Home was left open overnight", async () => {
    const { api, sam } = await onHome();
    jest.setSystemTime(new Date("2026-10-09T08:00"));

    await hold("Sam R.");

    expect(api.notesFor(sam)).toMatchObject([{ date: "2026-10-09" }]);
    expect(button("Sam R., 1 note today")).toBeVisible();
  });

  test("gives a light haptic", async () => {
    const { phone } = await onHome();

    await hold("Sam R.");

    expect(phone.lightHaptic).toHaveBeenCalledTimes(1);
  });

  test("is a named action for screen readers", async () => {
    const { api, sam } = await onHome();
    const tile = button("Sam R.");
    const { name } = tile.props.accessibilityActions.find(
      ({ label }) => label === "Log a Win",
    );

    await happen(() =>
      fireEvent(tile, "accessibilityAction", {
        nativeEvent: { actionName: name },
      }),
    );

    expect(api.notesFor(sam)).toHaveLength(1);
  });

  test("is announced", async () => {
    await onHome();

    await hold("Sam R.");

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith("Win for Sam R.", expect.anything());
  });

  test("says so when the phone cannot store it", async () => {
    const { phone } = await onHome();
    phone.storage.refuse("write");

    await hold("Sam R.");

    expect(screen.getByText(/This phone couldn't save that/)).toBeVisible();
  });

  test("is not undone by a double tap on another's Undo", async () => {
    await onHome(["Kai"]);
    await hold("Sam R.");
    await hold("Kai");

    fireEvent.press(button("Undo Win for Sam R."));
    await pass(150);
    await tap("Undo Win for Kai");

    expect(button("Kai, 1 note today")).toBeVisible();
  });

  test("keeps its Undo when another follows", async () => {
    await onHome(["Kai"]);
    await hold("Sam R.");

    await hold("Kai");

    expect(button("Undo Win for Sam R.")).toBeEnabled();
  });

  test("loses its Undo after five seconds", async () => {
    await onHome();
    await hold("Sam R.");

    await pass(4700);

    expect(screen.queryByLabelText("Undo Win for Sam R.")).toBeNull();
  });
});

describe("the date chip", () => {
  test("back-dates a Win to a day from the calendar", async () => {
    const { api, sam } = await onHome();
    await tap("Date: Today");
    await tap("Open the calendar");
    await pick("2026-09-01");

    await hold("Sam R.");

    expect(api.notesFor(sam)).toMatchObject([{ date: "2026-09-01" }]);
  });

  test("has the toast name a day that is not today", async () => {
    await onHome();
    await tap("Date: Today");
    await tap("Friday, October 2");

    await hold("Sam R.");

    expect(screen.getByText("Win for Sam R. on Fri, Oct 2")).toBeVisible();
  });

  test("disables future days", async () => {
    await onHome();

    await tap("Date: Today");

    expect(button("Friday, October 9")).toBeDisabled();
  });

  test("returns to Today when the app comes back to the foreground", async () => {
    const { phone } = await onHome();
    await tap("Date: Today");
    await tap("Yesterday");

    await happen(phone.comeToForeground);

    expect(button("Date: Today")).toBeVisible();
  });
});

describe("the name filter", () => {
  test("is not offered for twelve students", async () => {
    await onHome(numbered(11));

    expect(screen.queryByLabelText("Find a student")).toBeNull();
  });

  test("finds Élodie by elo", async () => {
    await onHome(["Élodie Ñ.", ...numbered(11)]);
    await tap("Find a student");

    await fill("Find a student", "elo");

    expect(button("Élodie Ñ.")).toBeVisible();
    expect(screen.queryByText("Sam R.")).toBeNull();
  });

  test("narrows the charts too", async () => {
    const { api, phone, teacher, sam } = await onHome(numbered(12));
    api.addChart(teacher, sam, { title: "Reading block" });
    await happen(phone.comeToForeground);
    expect(screen.getByText("Reading block")).toBeVisible();
    await tap("Find a student");

    await fill("Find a student", "student");

    expect(screen.queryByText("Reading block")).toBeNull();
  });
});
