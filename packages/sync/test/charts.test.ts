import { expect, test } from "vitest";

import { dayCommentsIn, dayStatusesIn } from "../studentFile";
import { classroom, HOUR, MINUTE, pass, phoneOf, TODAY } from "./classroom";
import { ALL_DAYS } from "./phone";

test.each([
  [1, "met"],
  [2, "notMet"],
  [20, "notMet"],
])("%i fast taps leave a cell as %s", async (taps, value) => {
  const { phone, api, sam, goal } = await classroom();

  await Promise.all(Array.from({ length: taps }, () => phone.tap(sam, goal)));
  await pass();

  expect(api.recordsFor(sam).marks).toMatchObject([{ value }]);
});

test("a mark taken back offline does not erase a colleague's", async () => {
  const { phone, api, counselor, sam, goal } = await classroom();
  phone.goOffline();
  api.setMark(counselor, goal, TODAY, "notMet");
  for (let taps = 0; taps < 3; taps++) await phone.tap(sam, goal);

  await phone.reconnect();

  expect(api.recordsFor(sam).marks).toMatchObject([{ value: "notMet" }]);
});

test("an unsent mark names its goal", async () => {
  const { phone, sam, goal } = await classroom();
  phone.goOffline();

  await phone.tap(sam, goal);

  expect(phone.unsent()).toMatchObject([{ title: "Met: Stays on task" }]);
});

test("a tap while the last one is in flight wins", async () => {
  const { phone, api, sam, goal } = await classroom();
  const reply = api.holdReplies("PUT /marks");
  await phone.tap(sam, goal);
  await reply.reached;

  await phone.tap(sam, goal);
  reply.release();
  await phone.sync();

  expect(phone.marks(sam)).toMatchObject([{ value: "notMet" }]);
  expect(api.recordsFor(sam).marks).toMatchObject([{ value: "notMet" }]);
});

test("a cleared mark is cleared on a colleague's phone", async () => {
  const { phone, api, counselor, sam, goal } = await classroom();
  await phone.tap(sam, goal);
  await phone.sync();
  const colleague = await phoneOf(api, counselor);

  await phone.tap(sam, goal);
  await phone.tap(sam, goal);
  await phone.sync();
  await colleague.sync();

  expect(colleague.marks(sam)).toMatchObject([{ value: null }]);
});

test.each(["earlier", "later"] as const)(
  "the later of two marks wins when the %s one is uploaded first",
  async (first) => {
    const { phone, api, counselor, sam, goal } = await classroom();
    const phones = { earlier: phone, later: await phoneOf(api, counselor) };
    phones.earlier.goOffline();
    phones.later.goOffline();
    await phones.earlier.tap(sam, goal);
    await pass(2 * HOUR);
    await phones.later.tap(sam, goal);
    await pass(HOUR);

    await phones[first].reconnect();
    await pass(HOUR);
    await phones.later.reconnect();
    await phones.earlier.reconnect();

    expect(phone.marks(sam)).toMatchObject([
      { authorId: counselor.id, syncState: "synced" },
    ]);
  },
);

test("a download does not hide a mark that is waiting", async () => {
  const { phone, api, counselor, sam, goal } = await classroom();
  api.setMark(counselor, goal, TODAY, "notMet");
  api.fail(503, "PUT /marks");
  await phone.tap(sam, goal);

  await phone.sync();

  expect(phone.marks(sam)).toMatchObject([
    { value: "met", syncState: "queued" },
  ]);
});

test("setting a mark ignores the value that was there", async () => {
  const { phone, sam, chart, goal } = await classroom();
  await phone.tap(sam, goal);

  await phone.logbook().setMark(sam.id, {
    chartId: chart.id,
    goalId: goal.id,
    date: TODAY,
    value: null,
  });

  expect(phone.marks(sam)).toMatchObject([{ value: null }]);
});

test("two people's offline comments on one day are both kept", async () => {
  const { phone, api, counselor, sam, chart } = await classroom();
  const colleague = await phoneOf(api, counselor);
  const day = { chartId: chart.id, date: TODAY };
  phone.goOffline();
  colleague.goOffline();
  await phone.logbook().setDayComment(sam.id, { ...day, text: "Calm morning" });
  await pass(MINUTE);
  await colleague
    .logbook()
    .setDayComment(sam.id, { ...day, text: "Hard recess" });

  await colleague.reconnect();
  await phone.reconnect();

  const texts = dayCommentsIn(phone.file(sam), ALL_DAYS).map(
    ({ text }) => text,
  );
  expect(texts.sort()).toEqual(["Calm morning", "Hard recess"]);
});

test("an absence reaches a colleague's phone", async () => {
  const { phone, api, counselor, sam } = await classroom();

  await phone
    .logbook()
    .setDayStatus({ studentId: sam.id, date: TODAY, status: "absent" });
  await pass();

  const colleague = await phoneOf(api, counselor);
  expect(dayStatusesIn(colleague.file(sam), ALL_DAYS)).toMatchObject([
    { date: TODAY, status: "absent" },
  ]);
});

test("a colleague's edit of a chart keeps who created it", async () => {
  const { api, teacher, counselor, sam, chart } = await classroom();
  const colleague = await phoneOf(api, counselor);
  colleague.goOffline();

  await colleague.logbook().saveChart(sam.id, { ...chart, title: "Recess" });

  expect(colleague.file(sam).charts).toMatchObject([
    { title: "Recess", createdBy: teacher.id },
  ]);
});
