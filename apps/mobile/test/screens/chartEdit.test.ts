import { screen } from "@testing-library/react-native";

import { button, fill, goBack, happen, tap } from "../actions";
import { TODAY } from "../clock";
import { openApp, school } from "../openApp";
import { cell, openChart, schoolWithChart } from "../openChart";

const goalsInGrid = () =>
  screen
    .getAllByLabelText(/^[\w ]+, Monday, /)
    .map(({ props }) => props.accessibilityLabel.split(", ")[0]);

async function onChartEdit(place = schoolWithChart()) {
  await openChart(place);
  await tap("Edit chart");
  return place;
}

async function onNewChart(place = school()) {
  await openApp(place.phone, place.teacher);
  await tap("Sam R.");
  await tap("Notes and charts");
  await tap("New chart");
  await fill("Title", "Reading block");
  await fill("Goal 1", "Reads aloud");
  return place;
}

test("a chart made offline reaches the server with its first mark", async () => {
  const { api, phone, sam } = await onNewChart();
  await happen(phone.goOffline);
  await tap("Save");
  await tap(cell("Reads aloud", "Thursday"));

  await happen(phone.goOnline);

  expect(api.recordsFor(sam)).toMatchObject({
    charts: [{ title: "Reading block", target: 80 }],
    goals: [{ label: "Reads aloud", addedOn: TODAY }],
    marks: [{ date: TODAY, value: "met" }],
  });
});

test("a new goal that is left blank is dropped", async () => {
  await onNewChart();
  await tap("Add a goal");

  await tap("Save");

  expect(goalsInGrid()).toEqual(["Reads aloud"]);
});

test("a target can be typed with a percent sign", async () => {
  await onChartEdit();
  await fill(/^Weekly target/, " 65 %");

  await tap("Save");

  expect(screen.getByText("Target 65%")).toBeVisible();
});

test.each([
  [
    "a target over 100",
    /^Weekly target/,
    "120",
    "Enter a whole number from 1 to 100.",
  ],
  [
    "a target in words",
    /^Weekly target/,
    "most",
    "Enter a whole number from 1 to 100.",
  ],
  ["a blank title", "Title", " ", "Enter a title."],
  ["an emptied goal", "Goal 2", "", "Describe the goal."],
  [
    "an 81-character goal",
    "Goal 2",
    "a".repeat(81),
    "Shorten this to 80 characters or fewer.",
  ],
])("%s is refused with the reason", async (_, field, typed, reason) => {
  await onChartEdit();
  await fill(field, typed);

  await tap("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(reason);
});

test("renaming a goal sends that goal alone", async () => {
  const { api, chart } = await onChartEdit();
  await fill("Goal 2", "Uses kind words");

  await tap("Save");

  expect(
    api.requests.filter(({ body }) => body?.updatedAt || body?.writes),
  ).toMatchObject([
    { path: `/goals/${chart.goals[1].id}`, body: { label: "Uses kind words" } },
  ]);
});

test("a goal moves with the words just typed into it", async () => {
  await onChartEdit();
  await fill("Goal 3", "Safe feet");
  await tap("Move goal 3 up");

  await tap("Save");

  expect(goalsInGrid()).toEqual(["Starts work", "Safe feet", "Kind words"]);
});

describe("archiving a goal that has marks last week", () => {
  async function archiveFirstGoal() {
    const place = schoolWithChart();
    place.api.setMark(place.teacher, place.chart.goals[0], "2026-09-29", "met");
    await onChartEdit(place);
    await tap("Archive goal 1");
    await tap("Save");
  }

  test("takes it out of this week", async () => {
    await archiveFirstGoal();

    expect(goalsInGrid()).toEqual(["Kind words", "Safe hands"]);
  });

  test("leaves last week's total unchanged", async () => {
    await archiveFirstGoal();

    await tap("Previous week");

    expect(screen.getByText("1 of 1 met · 100%")).toBeVisible();
  });

  test("can be taken back", async () => {
    await archiveFirstGoal();
    await tap("Edit chart");

    await tap("Restore Starts work");
    await tap("Save");

    expect(goalsInGrid()).toEqual(["Starts work", "Kind words", "Safe hands"]);
  });
});

describe("an archived chart", () => {
  test("leaves Home", async () => {
    await onChartEdit();

    await tap("Archive chart");

    await goBack();
    expect(button(/^Sam R\./)).toHaveAccessibleName("Sam R.");
  });

  test("is read-only when it is opened from Student Detail", async () => {
    const { api, phone, teacher, sam } = school();
    api.addChart(teacher, sam, { goals: ["Starts work"], archived: true });
    await openApp(phone, teacher);
    await tap("Sam R.");
    await tap("Notes and charts");

    await tap("Daily goals, Archived");

    expect(button(cell("Starts work", "Thursday"))).toBeDisabled();
  });

  test("takes marks again once it is restored", async () => {
    await onChartEdit();
    await tap("Archive chart");
    await tap("Edit chart");

    await tap("Restore chart");

    expect(button(cell("Starts work", "Thursday"))).toBeEnabled();
  });
});
