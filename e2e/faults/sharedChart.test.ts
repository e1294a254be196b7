import { openSchool, PASSWORD } from "@jotwren/backend/test/school";
import { TODAY } from "@jotwren/backend/test/writes";
import { commentThread } from "@jotwren/domain/chart/commentThread";
import { dayCommentsIn } from "@jotwren/sync/studentFile";
import { createFakeDevice } from "@jotwren/sync/test/fakeDevice";
import { ALL_DAYS, createPhone } from "@jotwren/sync/test/phone";
import { describe, expect, onTestFinished, test } from "vitest";

import { createNetwork } from "./support/network";
import { phoneSnapshot, serverSnapshot } from "./support/snapshots";

const school = await openSchool();

/** Both offline: the teacher marks a cell met, and an hour later the counselor marks it not met. Each comments. */
async function workOfflineThenReconnect(order) {
  const { teacher, sam, chart, goal } = await school.teacherWithGoal();
  const counselor = await school.newColleague(sam, "recorder");
  let now = "";
  function setTime(time) {
    now = `${TODAY}T${time}:00.000Z`;
    school.setClock(now);
  }

  async function offlinePhoneOf({ email }) {
    const phone = createPhone(
      createFakeDevice(createNetwork(school.app), () => new Date(now)),
    );
    onTestFinished(() => phone.client().stop());
    await phone.signIn({ email, password: PASSWORD });
    phone.goOffline();
    return phone;
  }

  async function record(phone, value, text) {
    const day = { chartId: chart.id, date: TODAY };
    await phone.logbook().setMark(sam.id, { ...day, goalId: goal.id, value });
    await phone.logbook().setDayComment(sam.id, { ...day, text });
  }

  setTime("11:00");
  const phones = {
    teacher: await offlinePhoneOf(teacher),
    counselor: await offlinePhoneOf(counselor),
  };
  await record(phones.teacher, "met", "A calm morning");
  setTime("12:00");
  await record(phones.counselor, "notMet", "Hard after recess");
  setTime("13:00");
  for (const name of [...order, order[0]]) await phones[name].reconnect();
  return { sam, phones };
}

describe.each([
  ["teacher", "counselor"],
  ["counselor", "teacher"],
])(
  "one chart marked offline, when the %s reconnects before the %s",
  (...order) => {
    test("both phones agree with PostgreSQL", async () => {
      const { phones } = await workOfflineThenReconnect(order);

      for (const phone of Object.values(phones)) {
        expect(phoneSnapshot(phone)).toEqual(
          await serverSnapshot(school.app, phone),
        );
      }
    });

    test("the later mark stands", async () => {
      const { sam, phones } = await workOfflineThenReconnect(order);

      expect(phones.teacher.marks(sam)).toMatchObject([
        { value: "notMet", syncState: "synced" },
      ]);
    });

    test("the later comment moves the other to Earlier", async () => {
      const { sam, phones } = await workOfflineThenReconnect(order);

      expect(
        commentThread(dayCommentsIn(phones.teacher.file(sam), ALL_DAYS)),
      ).toMatchObject({
        current: { text: "Hard after recess" },
        earlier: [{ text: "A calm morning" }],
      });
    });
  },
);
