import { expect, test } from "vitest";

import { classroom, HOUR, pass } from "./classroom";

async function classroomWithExhaustedNote() {
  const room = await classroom();
  room.api.fail("timeout");
  await room.phone.logWin(room.sam);
  await pass(HOUR);
  return room;
}

test("a note fails after ten attempts", async () => {
  const { phone, api } = await classroomWithExhaustedNote();

  expect(api.takeRequests()).toHaveLength(10);
  expect(phone.unsent()).toMatchObject([
    { failure: "Can't reach the server. Check your connection and try again." },
  ]);
});

test("Retry sends a failed note", async () => {
  const { phone, api, sam } = await classroomWithExhaustedNote();
  api.recover();

  await phone.logbook().retry(phone.firstUnsentId());
  await pass();

  expect(api.notesFor(sam)).toHaveLength(1);
});

test("a note that ran out of attempts is sent after a reconnect", async () => {
  const { phone, api, sam } = await classroomWithExhaustedNote();
  api.recover();

  phone.goOffline();
  phone.goOnline();
  await pass();

  expect(api.notesFor(sam)).toHaveLength(1);
});

test("a note that ran out of attempts gets just one more in the foreground", async () => {
  const { phone, api } = await classroomWithExhaustedNote();
  api.takeRequests();

  phone.comeToForeground();
  await pass(HOUR);

  expect(api.takeRequests("PUT")).toHaveLength(1);
});
