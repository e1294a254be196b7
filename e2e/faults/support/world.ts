import { signOutAll } from "@jotwren/backend/admin/accounts";
import { type openSchool, PASSWORD } from "@jotwren/backend/test/school";
import { NOW } from "@jotwren/backend/test/writes";
import { createFakeDevice } from "@jotwren/sync/test/fakeDevice";

import { EDITS, pickFrom } from "./edits";
import { createKillablePhone, type KillablePhone } from "./killablePhone";
import { createLedger } from "./ledger";
import { createNetwork } from "./network";
import type { Step } from "./steps";

const STEP_MS = 30_000;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A teacher with two phones and a counselor with one. They share a student who has a chart. */
export async function createWorld(
  school: Awaited<ReturnType<typeof openSchool>>,
) {
  let stepsPlayed = 0;
  const now = () => new Date(Date.parse(NOW) + stepsPlayed * STEP_MS);
  school.setClock(NOW);

  const { teacher, sam } = await school.teacherWithGoal();
  const counselor = await school.newColleague(sam, "recorder");
  const network = createNetwork(school.app);
  const ledger = createLedger(now);
  const phones = [teacher, teacher, counselor].map(({ email }) =>
    createKillablePhone(createFakeDevice(network, now), {
      email,
      password: PASSWORD,
    }),
  );

  async function onEachPhone(job: (phone: KillablePhone) => unknown) {
    for (const phone of phones) {
      await job(phone);
      await network.quiet();
    }
  }

  async function act(phone: KillablePhone, { action, pick, date }: Step) {
    const unsent = pickFrom(phone.unsent(), pick);
    if (action === "retry") return unsent && phone.logbook().retry(unsent.id);
    if (action === "discard")
      return unsent && ledger.recordDiscard(phone, unsent);

    await phone.openEveryStudent();
    const samFirst = phone
      .state()
      .files.toSorted(
        (a, b) =>
          Number(b.student.id === sam.id) - Number(a.student.id === sam.id),
      );
    const file = pickFrom(samFirst, pick);
    if (!action || !file) return;
    const words = `Edit ${stepsPlayed}`;
    await ledger.recordEdit(phone, () =>
      EDITS[action]({ phone, file, date, words, pick }),
    );
  }

  async function happen(phone: KillablePhone, { happening }: Step) {
    switch (happening) {
      case "sync":
        return void phone.sync();
      case "foreground":
        return phone.comeToForeground();
      case "longOutage":
        network.setFault("badGateway");
        for (let attempt = 0; attempt < 10; attempt++) {
          phone.comeToForeground();
          await network.quiet();
        }
        return;
      case "goOffline":
        return phone.goOffline();
      case "goOnline":
        return phone.goOnline();
      case "restart":
        return phone.restart();
      case "releaseReplies":
        return network.releaseReplies();
      case "landLateRequests":
        return network.landLateRequests();
      case "unshare":
        return school.share(sam, counselor, "viewer");
      case "share":
        return school.share(sam, counselor, "recorder");
      case "signOutAll":
        return signOutAll(school.db);
    }
  }

  async function play(step: Step) {
    const phone = phones[step.phoneIndex];
    if (!phone) throw new Error("There is no such phone.");
    stepsPlayed += 1;
    school.setClock(now().toISOString());

    phone.setClockError(step.clockErrorMs);
    network.setFault(step.networkFault);
    await act(phone, step);
    phone.killAfter(step.writesBeforeKill);
    await network.quiet();
    if (phone.account().status === "signedIn") await happen(phone, step);
    await network.quiet();
    await onEachPhone((each) => each.relaunchIfKilled());

    network.setFault(null);
    await onEachPhone((each) => each.signInIfAsked());
  }

  async function syncAll() {
    await onEachPhone((phone) => phone.comeToForeground());
    await onEachPhone((phone) => phone.signInIfAsked());
  }

  /** Ends every fault. The late requests land last, where they can do the most harm. */
  async function recover() {
    network.releaseReplies();
    await onEachPhone((phone) => phone.goOnline());
    await syncAll();
    await network.landLateRequests();
    await syncAll();
  }

  await onEachPhone((phone) => phone.signInIfAsked());
  return { phones, network, ledger, onEachPhone, play, recover };
}
