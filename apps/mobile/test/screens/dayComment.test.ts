import BottomSheet from "@gorhom/bottom-sheet";
import { screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform } from "react-native";

import { fill, happen, pass, tap } from "../actions";
import { TODAY } from "../clock";
import { openToday, schoolWithChart, TODAYS_HEADER } from "../openChart";

const commentField = () => screen.getByLabelText("Day comment");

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
