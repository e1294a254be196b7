import { screen } from "@testing-library/react-native";

import { choose, gesture, hold, tap } from "../actions";
import { TODAY, YESTERDAY } from "../clock";
import {
  cell,
  openChart,
  openToday,
  schoolWithChart,
  stateOf,
} from "../openChart";

describe("a long-press", () => {
  test("on a cell opens the day with the comment field focused", async () => {
    await openChart();

    await hold(cell("Kind words", "Wednesday"));

    expect(screen.getByLabelText("Day comment")).toHaveProp("autoFocus", true);
  });

  test("never also marks the cell", async () => {
    const { api, sam } = await openChart();

    await hold(cell("Kind words", "Wednesday"));

    expect(api.recordsFor(sam).marks).toEqual([]);
  });

  test("between the cells opens that column's day", async () => {
    await openChart();

    await gesture("column-hold", { x: 120 });

    expect(screen.getByText("Tuesday, Oct 6")).toBeOnTheScreen();
  });

  test("in a future day's column opens nothing", async () => {
    await openChart();

    await gesture("column-hold", { x: 370 });

    expect(screen.queryByLabelText("Done")).toBeNull();
  });
});

describe("a day away", () => {
  test.each(["Absent", "No school"])(
    "shows as %s in the grid",
    async (reason) => {
      await openToday();

      await choose(reason);
      await tap("Done");

      expect(stateOf("Starts work", "Thursday")).toBe(reason);
    },
  );

  test("is not erased by a tap on what is already chosen", async () => {
    const { api } = await openToday();

    await choose("In school");

    expect(api.takeRequests("PUT")).toEqual([]);
  });

  test("can be taken back from one of its cells, with its marks", async () => {
    const place = schoolWithChart();
    place.api.setMark(place.teacher, place.chart.goals[0], TODAY, "met");
    place.api.setDayStatus(place.teacher, place.sam, TODAY, "absent");
    await openChart(place);
    await tap(cell("Starts work", "Thursday"));

    await choose("In school");
    await tap("Done");

    expect(stateOf("Starts work", "Thursday")).toBe("Met");
  });
});

describe("marking the rest met", () => {
  const today = () =>
    ["Starts work", "Kind words", "Safe hands"].map((goal) =>
      stateOf(goal, "Thursday"),
    );

  async function markRestAfterOneMiss() {
    const place = schoolWithChart();
    place.api.setMark(place.teacher, place.chart.goals[0], TODAY, "notMet");
    await openToday(place);
    await tap("Mark the other 2 met");
  }

  test("finishes a whole day in three taps from Home", async () => {
    await openToday();

    await tap("Mark all 3 met");

    expect(today()).toEqual(["Met", "Met", "Met"]);
  });

  test("leaves a marked cell as it is", async () => {
    await markRestAfterOneMiss();

    expect(today()).toEqual(["Not met", "Met", "Met"]);
  });

  test("has one Undo", async () => {
    await markRestAfterOneMiss();

    await tap("Undo 2 goals marked met");

    expect(today()).toEqual(["Not met", "Not marked", "Not marked"]);
  });

  test("does not undo a tap made since", async () => {
    await markRestAfterOneMiss();
    await tap(cell("Safe hands", "Thursday"));

    await tap("Undo 2 goals marked met");

    expect(today()).toEqual(["Not met", "Not marked", "Not met"]);
  });
});

test("the sheet says who marked a goal at what time", async () => {
  const place = schoolWithChart();
  place.api.setMark(place.counselor, place.chart.goals[0], TODAY, "met");

  await openToday(place);

  expect(screen.getByText("Mr. Okafor · 9:59 AM")).toBeOnTheScreen();
});

test("the sheet shows that day's notes only", async () => {
  const place = schoolWithChart();
  place.api.addNote(place.teacher, place.sam, { text: "From today" });
  place.api.addNote(place.teacher, place.sam, {
    text: "From yesterday",
    date: YESTERDAY,
  });

  await openToday(place);

  expect(screen.getByText(/^From /)).toHaveTextContent("From today");
});
