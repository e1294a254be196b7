import { schoolDaysOf } from "@jotwren/domain/days";
import { screen } from "@testing-library/react-native";

import { button, gesture, tap, toggle } from "../actions";
import { openChart, schoolWithChart } from "../openChart";

describe("changing the week", () => {
  test("the arrow goes back across two months", async () => {
    await openChart();

    await tap("Previous week");

    expect(screen.getByText("Sep 28 – Oct 2")).toBeVisible();
  });

  test("the arrow goes back across New Year", async () => {
    jest.setSystemTime(new Date("2027-01-07T10:00"));
    await openChart();

    await tap("Previous week");

    expect(screen.getByText("Dec 28 – Jan 1")).toBeVisible();
  });

  test.each([
    ["a swipe to the right goes back", [150], "Sep 28 – Oct 2"],
    ["a swipe to the left goes forward", [150, 150, -150], "Sep 28 – Oct 2"],
    ["a swipe stops at this week", [-150], "Oct 5 – 9"],
    ["a slip of the thumb is not a swipe", [30], "Oct 5 – 9"],
  ])("%s", async (_, swipes, span) => {
    await openChart();

    for (const translationX of swipes)
      await gesture("week-swipe", { translationX });

    expect(screen.getByText(span)).toBeVisible();
  });

  test("the arrow stops at this week", async () => {
    await openChart();

    expect(button("Next week")).toBeDisabled();
  });

  test("the arrow stops at the school year's first week", async () => {
    await openChart(
      schoolWithChart(["Starts work"], { schoolYearStart: "2026-09-30" }),
    );

    await tap("Previous week");

    expect(button("Previous week")).toBeDisabled();
  });

  test("a tap on the strip goes to that week", async () => {
    await openChart();
    await tap(/^Starts work, Monday/);

    await tap("Week of Sep 14, no marks");

    expect(screen.getByText("Sep 14 – 18")).toBeVisible();
  });

  test("This week comes back", async () => {
    await openChart();
    await tap("Previous week");

    await tap("This week");

    expect(screen.getByText("Oct 5 – 9")).toBeVisible();
  });
});

test("a week without marks says so, never 0%", async () => {
  await openChart();

  expect(screen.getByText("No marks yet")).toBeVisible();
});

test("the current week's total is so far", async () => {
  await openChart();

  await tap(/^Starts work, Monday/);

  expect(screen.getByText("1 of 1 met so far · 100%")).toBeVisible();
});

test("a week at its target says so", async () => {
  await openChart();

  await tap(/^Starts work, Monday/);

  expect(screen.getByText("Target 80% reached")).toBeVisible();
});

test("a whole week away says so", async () => {
  const place = schoolWithChart();
  for (const day of schoolDaysOf("2026-10-05"))
    place.api.setDayStatus(place.teacher, place.sam, day, "noSchool");

  await openChart(place);

  expect(screen.getByText("Away all week")).toBeVisible();
});

describe("a finished week with one absence and one blank", () => {
  async function openWorkedWeek() {
    jest.setSystemTime(new Date("2026-10-14T10:00"));
    const place = schoolWithChart(["Goal 1", "Goal 2", "Goal 3", "Goal 4"]);
    const { api, teacher, counselor, sam, chart } = place;
    const days = schoolDaysOf("2026-10-05");
    for (const [row, signs] of ["++.++", "+x.+x", "xx.+.", "++.+x"].entries()) {
      for (const [day, sign] of [...signs].entries()) {
        api.setMark(
          teacher,
          chart.goals[row],
          days[day],
          { "+": "met", x: "notMet", ".": null }[sign],
        );
      }
    }
    api.setDayStatus(teacher, sam, days[2], "absent");
    api.setDayComment(counselor, chart, days[1], "Fire drill before math.");
    await openChart(place);
    await tap("Previous week");
    return place;
  }

  const SHARED_TEXT = `Sam R. · Daily goals
Oct 5 – 9, 2026

10 of 15 met · 67% (target 80%)
1 unmarked · 1 day absent

Goal 1 (4 of 4 met)
Mon met, Tue met, Wed absent, Thu met, Fri met

Goal 2 (2 of 4 met)
Mon met, Tue not met, Wed absent, Thu met, Fri not met

Goal 3 (1 of 3 met)
Mon not met, Tue not met, Wed absent, Thu met, Fri not marked

Goal 4 (3 of 4 met)
Mon met, Tue met, Wed absent, Thu met, Fri not met`;

  test("reads 10 of 15 met", async () => {
    await openWorkedWeek();

    expect(screen.getByText("10 of 15 met · 67%")).toBeVisible();
    expect(screen.getByText("1 unmarked · 1 day absent")).toBeVisible();
  });

  test.each([
    ["goal", /^\d of \d met$/, ["4 of 4", "2 of 4", "1 of 3", "3 of 4"]],
    ["day", /^Total for/, ["3/4", "2/4", "Absent", "4/4", "1/3"]],
  ])("shows a total for each %s", async (_, label, totals) => {
    await openWorkedWeek();

    expect(
      screen.getAllByLabelText(label).map((total) => total.props.children),
    ).toEqual(totals);
  });

  test("has its percent on the strip", async () => {
    await openWorkedWeek();

    expect(button("Week of Oct 5, 67% met")).toBeSelected();
  });

  test("marks the day that has a comment", async () => {
    await openWorkedWeek();

    expect(button("Tuesday, October 6, has a comment")).toBeVisible();
  });

  test("lists its comment under the grid", async () => {
    await openWorkedWeek();

    expect(
      screen.getByRole("button", { name: /Fire drill/ }),
    ).toHaveTextContent(/^Tue, Oct 6.*Mr\. Okafor/);
  });

  test("is previewed before anything is shared", async () => {
    const { phone } = await openWorkedWeek();

    await tap("Share the week");

    expect(screen.getByText(SHARED_TEXT)).toBeOnTheScreen();
    expect(phone.shareText).not.toHaveBeenCalled();
  });

  test("is shared without its comments", async () => {
    const { phone } = await openWorkedWeek();
    await tap("Share the week");

    await tap("Share as text");

    expect(phone.shareText).toHaveBeenCalledWith(SHARED_TEXT);
  });

  test("is shared with its comments when they are chosen", async () => {
    const { phone } = await openWorkedWeek();
    await tap("Share the week");
    await toggle("Include comments");

    await tap("Share as text");

    expect(phone.shareText).toHaveBeenCalledWith(
      `${SHARED_TEXT}\n\nComments\nTue, Mr. Okafor: Fire drill before math.`,
    );
  });
});
