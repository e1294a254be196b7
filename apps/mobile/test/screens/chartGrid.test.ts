import { fireEvent, screen } from "@testing-library/react-native";

import { button, happen, pass, tap } from "../actions";
import { TODAY, YESTERDAY } from "../clock";
import { openApp } from "../openApp";
import { cell, openChart, schoolWithChart, stateOf } from "../openChart";

const TODAYS_CELL = cell("Starts work", "Thursday");

describe("marking", () => {
  test("a tap cycles met, not met, blank", async () => {
    await openChart();
    const states = [];

    for (let taps = 0; taps < 3; taps++) {
      await tap(TODAYS_CELL);
      states.push(stateOf("Starts work", "Thursday"));
    }

    expect(states).toEqual(["Met", "Not met", "Not marked"]);
  });

  test("twenty taps that outrun storage end on not met", async () => {
    const { api, phone, sam } = await openChart();
    const slowStorage = phone.storage.hold("write");
    for (let taps = 0; taps < 20; taps++) fireEvent.press(button(TODAYS_CELL));

    await happen(slowStorage.release);

    expect(stateOf("Starts work", "Thursday")).toBe("Not met");
    expect(api.recordsFor(sam).marks).toMatchObject([{ value: "notMet" }]);
  });

  test("a tap redraws its own row only", async () => {
    await openChart();
    // Each drawing of a cell gives it a new list of actions.
    const drawingOf = (goal) =>
      button(cell(goal, "Monday")).props.accessibilityActions;
    const [ownRow, otherRow] = ["Starts work", "Kind words"].map(drawingOf);

    await tap(TODAYS_CELL);

    expect(drawingOf("Starts work")).not.toBe(ownRow);
    expect(drawingOf("Kind words")).toBe(otherRow);
  });

  test("a tap gives a light haptic", async () => {
    const { phone } = await openChart();

    await tap(TODAYS_CELL);

    expect(phone.lightHaptic).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["a future day", "Friday"],
    ["a day before the school year", "Monday"],
  ])("%s is off", async (_, weekday) => {
    await openChart(
      schoolWithChart(["Starts work"], { schoolYearStart: "2026-10-06" }),
    );

    expect(button(cell("Starts work", weekday))).toBeDisabled();
  });

  test("a mark made offline says that it is waiting", async () => {
    const { phone } = await openChart();
    await happen(phone.goOffline);

    await tap(TODAYS_CELL);

    expect(stateOf("Starts work", "Thursday")).toBe("Met, Waiting to send");
  });

  test("a refused mark says so", async () => {
    const { api } = await openChart();
    api.fail(403, "/marks");

    await tap(TODAYS_CELL);

    expect(stateOf("Starts work", "Thursday")).toBe("Met, Not sent");
    expect(button("See why")).toBeVisible();
  });

  test("a mark that the phone cannot store says so", async () => {
    const { phone } = await openChart();
    phone.storage.refuse("write");

    await tap(TODAYS_CELL);

    expect(screen.getByText(/This phone couldn't save that/)).toBeVisible();
  });
});

describe("a colleague's mark", () => {
  test("arrives within half a minute while the chart is open", async () => {
    const { api, counselor, chart } = await openChart();
    api.setMark(counselor, chart.goals[1], YESTERDAY, "met");

    await pass(30_000);

    expect(stateOf("Kind words", "Wednesday")).toBe("Met");
  });

  test("arrives on opening the chart", async () => {
    const { api, phone, teacher, counselor, chart } = schoolWithChart();
    await openApp(phone, teacher);
    api.setMark(counselor, chart.goals[1], YESTERDAY, "met");

    await tap(/^Sam R\., Daily goals/);

    expect(stateOf("Kind words", "Wednesday")).toBe("Met");
  });

  test("arrives on pulling down", async () => {
    const { api, counselor, chart } = await openChart();
    api.setMark(counselor, chart.goals[1], YESTERDAY, "met");

    await happen(() =>
      fireEvent(
        screen.UNSAFE_getAllByType("RCTRefreshControl").at(-1),
        "refresh",
      ),
    );

    expect(stateOf("Kind words", "Wednesday")).toBe("Met");
  });
});

describe("edge states", () => {
  test("a chart with no goals leads to adding one", async () => {
    await openChart(schoolWithChart([]));

    await tap("Add a goal");

    expect(screen.getByLabelText("Goal 1")).toBeVisible();
  });

  test("the last of twelve goals can be marked", async () => {
    await openChart(
      schoolWithChart(
        Array.from({ length: 12 }, (_, index) => `Goal ${index + 1}`),
      ),
    );

    await tap(cell("Goal 12", "Thursday"));

    expect(stateOf("Goal 12", "Thursday")).toBe("Met");
  });

  test("an 80-character goal is never cut short", async () => {
    const label =
      "Asks for a break with words or the break card before leaving the classroom area.";

    await openChart(schoolWithChart([label]));

    expect(screen.getByText(label)).not.toHaveProp("numberOfLines");
  });

  test("an archived goal's marks are read-only", async () => {
    const place = schoolWithChart([
      { label: "Starts work", archived: true, archivedOn: TODAY },
    ]);
    place.api.setMark(place.teacher, place.chart.goals[0], YESTERDAY, "met");

    await openChart(place);

    expect(button(cell("Starts work", "Wednesday"))).toBeDisabled();
  });

  test("a chart that is only partly downloaded shows no grid", async () => {
    const place = schoolWithChart();
    place.phone.storage.refuse("write", "progress");
    await openApp(place.phone, place.teacher);
    screen.unmount();
    place.phone.goOffline();
    await openApp(place.phone);

    await tap("Sam R., Daily goals, Not downloaded");

    expect(screen.getByText("Not downloaded yet")).toBeVisible();
  });

  test("access withdrawn while the chart is open takes the chart away", async () => {
    const { api, teacher, sam } = await openChart();
    api.unshare(sam, teacher);

    await pass(30_000);

    expect(
      screen.getByText("You can no longer record for this student"),
    ).toBeVisible();
    expect(screen.queryByLabelText("Edit chart")).toBeNull();
  });
});

test.each([
  ["1 of 2 marked", ["met"], null],
  ["Done", ["met", "notMet"], null],
  ["Absent", [], "absent"],
])("Home shows a chart's day as %s", async (state, values, away) => {
  const { api, phone, teacher, sam, chart } = schoolWithChart([
    "Starts work",
    "Kind words",
  ]);
  for (const [index, value] of values.entries())
    api.setMark(teacher, chart.goals[index], TODAY, value);
  api.setDayStatus(teacher, sam, TODAY, away);

  await openApp(phone, teacher);

  expect(button(`Sam R., Daily goals, ${state}`)).toBeVisible();
});
