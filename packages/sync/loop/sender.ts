import { NO_ACCESS_MESSAGE } from "@jotwren/domain/refusal";

import type { Api } from "../api/api";
import { type Accepted, deliver } from "../api/deliver";
import { isOutage, RateLimited } from "../api/http";
import type { Cache } from "../cache/cache";
import { incomingFrom } from "../cache/shelves";
import { type Change, changeSchema } from "../change";
import { type Clock, stampAfter } from "../clock";
import { asProblem, type Problem } from "../problem";
import type { Queue } from "../queue/queue";
import { isNewRecord, type QueueItem } from "../queue/queueItem";
import { type Backoff, MOST_ATTEMPTS, retryDelaySeconds } from "./backoff";

const STORAGE_RETRY_SECONDS = 30;

type SenderOptions = {
  api: Api;
  cache: Cache;
  queue: Queue;
  clock: Clock;
  backoff: Backoff;
  isOnline(): boolean;
  onAccessLost(): void;
};

async function cacheReplies(cache: Cache, accepted: Accepted[]): Promise<void> {
  // Gathered by student, so that a batch stores each shelf once.
  const byStudent = new Map<string, Change[]>();
  for (const { item, stored } of accepted) {
    if (stored.kind === "settings") {
      await cache.updateUser(stored.record);
    } else if (stored.kind === "students") {
      await cache.putStudent(stored.record);
    } else if (stored.kind === "deletedStudents") {
      await cache.removeStudent(stored.record.id);
    } else if (item.student) {
      const { id } = item.student;
      byStudent.set(id, [...(byStudent.get(id) ?? []), stored]);
    }
  }
  for (const [studentId, changes] of byStudent) {
    await cache.putRecords(studentId, incomingFrom(changes));
  }
}

/** Null when the corrected clock gives no earlier stamp than the one that was refused. */
function restamped(item: QueueItem, now: Date): Change | null {
  const { kind, record } = item.change;
  const updatedAt = stampAfter(item.replaces, now);
  if (!("updatedAt" in record) || updatedAt >= record.updatedAt) return null;
  const stamps = isNewRecord(item)
    ? { createdAt: updatedAt, updatedAt }
    : { updatedAt };
  return changeSchema.parse({ kind, record: { ...record, ...stamps } });
}

/** Gives the function that sends all that is ready, until the queue is empty or must wait. */
export function createSender(options: SenderOptions): () => Promise<void> {
  const { api, cache, queue, clock, backoff, isOnline, onAccessLost } = options;

  async function countAttempt(
    item: QueueItem,
    { message }: Problem,
  ): Promise<void> {
    const attempts = item.attempts + 1;
    if (attempts >= MOST_ATTEMPTS) {
      return queue.revise(item, {
        attempts,
        failure: { message, refused: false },
      });
    }
    await queue.revise(item, { attempts });
    backoff.wait(retryDelaySeconds(attempts));
  }

  function fail(item: QueueItem, message: string): Promise<void> {
    return queue.revise(item, { failure: { message, refused: true } });
  }

  async function handle(item: QueueItem, problem: Problem): Promise<void> {
    if (isOutage(problem)) return countAttempt(item, problem);
    if (problem instanceof RateLimited) {
      return backoff.wait(problem.retryAfterSeconds, { firm: true });
    }
    if (problem.code === "clock_ahead") {
      const change = restamped(item, clock.now());
      return change
        ? queue.revise(item, { change })
        : countAttempt(item, problem);
    }
    if (problem.code === "no_access") {
      onAccessLost();
      return fail(item, NO_ACCESS_MESSAGE);
    }
    return fail(item, problem.message);
  }

  async function sendAll(): Promise<void> {
    while (isOnline() && !backoff.isWaiting()) {
      const batch = await queue.takeBatch();
      if (batch.length === 0) return;

      const { accepted, problem } = await deliver(api, batch);
      // The cache first, so that a record is always in one or the other.
      await cacheReplies(cache, accepted);
      await queue.confirm(accepted.map(({ item }) => item));

      // Losing the network or the sign-in part way is not the item's fault.
      const stopped = batch[accepted.length];
      if (stopped && problem && isOnline()) await handle(stopped, problem);
    }
  }

  return async () => {
    const storageProblem = await sendAll().catch(asProblem);
    if (storageProblem) backoff.wait(STORAGE_RETRY_SECONDS);
  };
}
