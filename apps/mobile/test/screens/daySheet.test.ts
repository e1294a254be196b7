import BottomSheet from "@gorhom/bottom-sheet";
import { screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform } from "react-native";

import { choose, fill, gesture, happen, hold, pass, tap } from "../actions";
import { TODAY, YESTERDAY } from "../clock";
import { cell, openChart, schoolWithChart, stateOf } from "../openChart";

const TODAYS_HEADER = /^Thursday, October 8/;
const commentField = () => screen.getByLabelText("Day comment");

async function openToday(place = schoolWithChart()) {
  await openChart(place);
  await tap(TODAYS_HEADER);
  return place;
}

describe("a long-press", () => {
  test("on a cell opens the day with the comment field focused", async () => {
    await openChart();

    await hold(cell("Kind words", "Wednesday"));

    expect(commentField()).toHaveProp("autoFocus", true);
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

describe("a day comment", () => {
  function leaveTheApp() {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === "change") listener("background");
    }
  }

  const WAYS_OUT = [
    ["tapping Done", () => tap("Done")],
    [
      "swiping the sheet away",
      () => happen(screen.UNSAFE_getByType(BottomSheet.type).props.onClose),
    ],
    ["leaving the app", () => happen(leaveTheApp)],
  ];
  if (Platform.OS === "android") {
    WAYS_OUT.push([
      "the back button",
      () => happen(() => DeviceEventEmitter.emit("hardwareBackPress")),
    ]);
  }

  test.each(WAYS_OUT)("is saved on %s", async (_, leave) => {
    const { api, sam } = await openToday();
    await fill("Day comment", "Settled after lunch.");

    await leave();

    expect(api.recordsFor(sam).dayComments).toMatchObject([
      { date: TODAY, text: "Settled after lunch." },
    ]);
  });

  test("that was only read keeps its author", async () => {
    const place = schoolWithChart();
    place.api.setDayComment(place.counselor, place.chart, TODAY, "Late bus.");
    await openToday(place);

    await tap("Done");

    expect(place.api.takeRequests("PUT")).toEqual([]);
  });

  test("over 300 characters says that it was not saved", async () => {
    await openToday();
    await fill("Day comment", "a".repeat(301));

    await tap("Done");

    expect(screen.getByText(/^Comment not saved. Shorten/)).toBeVisible();
  });

  test("over 300 characters is kept as a draft", async () => {
    await openToday();
    await fill("Day comment", "a".repeat(301));
    await tap("Done");

    await tap("Finish the comment");

    expect(commentField()).toHaveDisplayValue("a".repeat(301));
  });

  test("that storage refuses is kept as a draft", async () => {
    const { phone } = await openToday();
    await fill("Day comment", "Settled after lunch.");
    phone.storage.refuse("write");
    await tap("Done");

    await tap(TODAYS_HEADER);

    expect(commentField()).toHaveDisplayValue("Settled after lunch.");
  });

  test("being typed is not replaced by a colleague's that arrives", async () => {
    const { api, counselor, chart } = await openToday();
    await fill("Day comment", "Settled after");
    api.setDayComment(counselor, chart, TODAY, "Late bus.");

    await pass(30_000);

    expect(commentField()).toHaveDisplayValue("Settled after");
  });

  test("that a colleague replaced is the one that its author edits", async () => {
    const place = schoolWithChart();
    place.api.setDayComment(place.teacher, place.chart, TODAY, "Calm start.");
    place.api.setDayComment(place.counselor, place.chart, TODAY, "Late bus.");

    await openToday(place);

    expect(screen.getByLabelText("Earlier, you wrote")).toHaveDisplayValue(
      "Calm start.",
    );
  });

  test("that replaces a colleague's leaves theirs under Earlier", async () => {
    const place = schoolWithChart();
    place.api.setDayComment(place.counselor, place.chart, TODAY, "Late bus.");
    await openToday(place);
    await fill("Day comment", "Settled after lunch.");
    await tap("Done");

    await tap(TODAYS_HEADER);

    expect(screen.getByText("Earlier")).toBeOnTheScreen();
    expect(screen.getByText("Late bus.")).toBeOnTheScreen();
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
