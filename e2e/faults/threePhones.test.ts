import { openSchool } from "@jotwren/backend/test/school";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";

import { wordsIn } from "./support/ledger";
import { phoneSnapshot, serverSnapshot } from "./support/snapshots";
import { stories } from "./support/steps";
import { createWorld, type World } from "./support/world";

// For a long run: FAULT_RUNS=2000 FAULT_SEED=7 npx vitest run e2e/faults/threePhones
const numRuns = Number(process.env.FAULT_RUNS ?? 30);
const seed = Number(process.env.FAULT_SEED ?? 1);
const SLOWEST_RUN_MS = 20_000;

const school = await openSchool();

async function expectNothingLost({ phones, ledger }: World) {
  const snapshots = await Promise.all(
    phones.map((phone) => serverSnapshot(school.app, phone)),
  );
  const server = new Map(snapshots.flatMap((snapshot) => [...snapshot]));
  ledger.expectNothingLost(
    server,
    phones.flatMap((phone) => phone.unsent()),
  );
  for (const phone of phones) ledger.expectExplained(phone.unsent());
}

/** Each edit has words of its own, so the same words under two stamps are one save stored twice. */
function expectNothingDoubled({ network }: World) {
  const stamps = new Map<unknown, unknown>();
  for (const body of network.replyBodies) {
    JSON.parse(body, (_, value) => {
      const isUser = value?.email !== undefined;
      const words = value?.updatedAt && !isUser && wordsIn(value);
      if (words) {
        expect(value.updatedAt, words).toBe(
          stamps.get(words) ?? value.updatedAt,
        );
        stamps.set(words, value.updatedAt);
      }
      return value;
    });
  }
}

async function expectPhonesToAgree({ onEachPhone, recover }: World) {
  await onEachPhone((phone) =>
    Promise.all(phone.unsent().map(({ id }) => phone.logbook().discard(id))),
  );
  await recover();
  await onEachPhone(async (phone) => {
    phone.goOffline();
    await phone.restart();
    await phone.openEveryStudent();
    expect(phoneSnapshot(phone)).toEqual(
      await serverSnapshot(school.app, phone),
    );
  });
}

test("three phones lose nothing under faults", {
  timeout: numRuns * SLOWEST_RUN_MS,
}, async () => {
  // Backoff timers stand still, so only the story decides when a phone tries again.
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());

  const property = fc.asyncProperty(stories, async (steps) => {
    const world = await createWorld(school);

    for (const step of steps) await world.play(step);
    await world.recover();

    await expectNothingLost(world);
    expectNothingDoubled(world);
    await expectPhonesToAgree(world);
  });

  await fc.assert(property, { numRuns, seed, unbiased: true });
});
