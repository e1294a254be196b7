import { screen } from "@testing-library/react-native";

import { PALETTES } from "../src/theme/palette";
import {
  button,
  choose,
  fill,
  happen,
  hold,
  pass,
  tap,
  toggle,
} from "./actions";
import { TODAY, YESTERDAY } from "./clock";
import { pick, shownPicker } from "./fakePickers";
import { emptySchool, openApp, school } from "./openApp";

async function sendNoteOnSam(kind: string, text: string) {
  await tap(/^Sam R\./);
  await choose(kind);
  await fill("Note", text);
  await tap("Send");
}

async function openSamsDetail() {
  await tap(/^Sam R\./);
  await tap("Notes and charts");
}

async function addStudent(name: string) {
  await tap("+ Student");
  await fill("Display name", name);
  await tap("Save");
}

test("1. a first student appears on the belt", async () => {
  const { phone, teacher } = emptySchool();
  await openApp(phone, teacher);
  expect(screen.getByText("No students yet")).toBeVisible();

  await addStudent("Sam R.");

  expect(button("Sam R.")).toBeVisible();
});

describe("2. a long-press on a student", () => {
  test("saves a Win for today", async () => {
    const { api, phone, teacher, sam } = school();
    await openApp(phone, teacher);

    await hold("Sam R.");

    expect(api.notesFor(sam)).toMatchObject([
      { kind: "win", text: "", date: TODAY },
    ]);
  });

  test("shows the undo toast", async () => {
    const { phone, teacher } = school();
    await openApp(phone, teacher);

    await hold("Sam R.");

    expect(button("Undo Win for Sam R.")).toBeVisible();
  });
});

test("3. Undo within five seconds takes the note off the student's Detail screen", async () => {
  const { phone, teacher } = school();
  await openApp(phone, teacher);
  await hold("Sam R.");
  await pass(4000);

  await tap("Undo Win for Sam R.");

  await openSamsDetail();
  expect(screen.getByText(/^No notes yet/)).toBeVisible();
});

describe("4. a Concern sent in airplane mode", () => {
  async function sendConcernOffline() {
    const place = school();
    await openApp(place.phone, place.teacher);
    await happen(place.phone.goOffline);
    await sendNoteOnSam("Concern", "Left the room twice.");
    return place;
  }

  test("shows as 1 in the sync badge", async () => {
    await sendConcernOffline();

    expect(button("1 waiting")).toBeVisible();
  });

  test("leaves the badge after reconnecting", async () => {
    const { phone } = await sendConcernOffline();

    await happen(phone.goOnline);

    expect(screen.queryByRole("button", { name: /waiting|failed/ })).toBeNull();
  });

  test("reaches the server after reconnecting", async () => {
    const { api, phone, sam } = await sendConcernOffline();

    await happen(phone.goOnline);

    expect(api.notesFor(sam)).toMatchObject([
      { kind: "concern", text: "Left the room twice." },
    ]);
  });
});

test("5. a note dated yesterday appears under yesterday's date", async () => {
  const { api, phone, teacher, sam } = school();
  await openApp(phone, teacher);
  await tap("Date: Today");
  await tap("Yesterday");

  await sendNoteOnSam("Growth", "Read a page aloud.");

  await openSamsDetail();
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  expect(screen.getByText("Read a page aloud.")).toBeVisible();
  expect(api.notesFor(sam)).toMatchObject([{ date: YESTERDAY }]);
});

describe("6. a date before the school year's start", () => {
  const schoolYearStart = "2026-09-30";

  test("is disabled in the date sheet", async () => {
    const { phone, teacher } = school({ schoolYearStart });
    await openApp(phone, teacher);

    await tap("Date: Today");

    expect(button("Tuesday, September 29")).toBeDisabled();
    expect(button("Wednesday, September 30")).toBeEnabled();
  });

  test("is outside the calendar's range", async () => {
    const { phone, teacher } = school({ schoolYearStart });
    await openApp(phone, teacher);
    await tap("Date: Today");

    await tap("Open the calendar");

    expect(shownPicker().range).toEqual({ from: schoolYearStart, to: TODAY });
  });
});

describe("7. a tough moment without an intensity", () => {
  async function sendWithoutIntensity() {
    const place = school();
    await openApp(place.phone, place.teacher);
    await tap("Sam R.");
    await fill("Note", "Tore up the worksheet.");
    await toggle("Tough moment");
    await tap("Send");
    return place;
  }

  test("is not sent", async () => {
    const { api, sam } = await sendWithoutIntensity();

    expect(api.notesFor(sam)).toEqual([]);
    expect(screen.getByLabelText("Note")).toHaveDisplayValue(
      "Tore up the worksheet.",
    );
  });

  test("highlights the intensity field", async () => {
    await sendWithoutIntensity();

    expect(screen.getByLabelText("Intensity")).toHaveStyle({
      borderColor: PALETTES.light.danger.toLowerCase(),
    });
    expect(screen.getByRole("alert")).toHaveTextContent("Choose an intensity.");
  });
});

describe("8. a chart cell tapped twice", () => {
  const TODAYS_CELL = /^Stays on task, Thursday, October 8/;

  async function tapCellTwice() {
    const place = school();
    place.api.addChart(place.teacher, place.sam, { goals: ["Stays on task"] });
    await openApp(place.phone, place.teacher);
    await tap(/^Sam R\., Daily goals/);
    await tap(TODAYS_CELL);
    await tap(TODAYS_CELL);
    return place;
  }

  test("shows not met", async () => {
    await tapCellTwice();

    expect(button(TODAYS_CELL)).toHaveAccessibleName(/not met$/i);
  });

  test("syncs its mark", async () => {
    const { api, sam } = await tapCellTwice();

    expect(api.recordsFor(sam).marks).toMatchObject([
      { date: TODAY, value: "notMet" },
    ]);
  });
});

test("9. a student shared with the viewer role is not on the belt", async () => {
  const { api, phone, teacher, counselor } = emptySchool();
  api.share(api.addStudent(counselor, "Kai"), teacher, "recorder");
  api.share(api.addStudent(counselor, "Theo P."), teacher, "viewer");

  await openApp(phone, teacher);

  expect(button("Kai")).toBeVisible();
  expect(screen.queryByText("Theo P.")).toBeNull();
});

describe("10. the student limit", () => {
  function schoolWhereTeacherOwns(count: number) {
    const place = emptySchool();
    for (let number = 1; number <= count; number++) {
      place.api.addStudent(place.teacher, `Student ${number}`);
    }
    return place;
  }

  test("stops a user who owns 40 students", async () => {
    const { phone, teacher } = schoolWhereTeacherOwns(40);
    await openApp(phone, teacher);

    await addStudent("Ada L.");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Student limit reached (40)",
    );
  });

  test("does not count a shared student", async () => {
    const { api, phone, teacher, counselor } = schoolWhereTeacherOwns(39);
    api.share(api.addStudent(counselor, "Kai"), teacher, "recorder");
    await openApp(phone, teacher);

    await addStudent("Ada L.");

    expect(button("Ada L.")).toBeVisible();
    expect(api.studentsFor(teacher)).toHaveLength(41);
  });
});

test("11. notes logged in the demo never touch the network", async () => {
  const { api, phone } = emptySchool();
  await openApp(phone);

  await tap("Open demo classroom");
  await hold(/^Sam R\.(, \d+ notes? today)?$/);
  await tap(/^Sam R\., \d+ notes? today$/);
  await fill("Note", "Asked for a break.");
  await tap("Send");
  expect(screen.getByText("Observation for Sam R.")).toBeVisible();
  await tap("Exit demo");
  await pass(60_000);

  expect(api.requests).toEqual([]);
});

test("12. the reminder is scheduled for weekdays at the chosen time", async () => {
  const { phone, teacher } = school();
  await openApp(phone, teacher);
  await tap("Settings");
  await tap(/^Time/);
  await pick("16:15");

  await toggle("End-of-day reminder");

  expect(phone.reminders.scheduled()).toEqual({
    weekdays: [1, 2, 3, 4, 5],
    time: "16:15",
  });
});
