import { dayOf } from "@jotwren/domain/days";
import {
  passwordChangeSchema,
  signInReplySchema,
  type Tokens,
} from "@jotwren/domain/signIn";
import { type User, userSchema } from "@jotwren/domain/user";

import { createApi } from "./api/api";
import { openCache } from "./cache/cache";
import type { Client } from "./clientTypes";
import { openClock } from "./clock";
import type { Logbook } from "./logbookTypes";
import { createConnection } from "./loop/connection";
import { startSyncLoop } from "./loop/syncLoop";
import type { SyncPorts } from "./ports";
import { parseInput, reword } from "./problem";
import { createQueue } from "./queue/queue";
import { openStoredQueue } from "./queue/storedQueue";
import type { JsonStorage } from "./storage";
import { createView } from "./view/view";
import { logbookWrites } from "./writes/logbookWrites";

/** All that one signed-in user can do. It lasts until its signal aborts. */
export type Session = Pick<Client, "changePassword" | "requestDeletion"> & {
  logbook: Logbook;
  refreshToken(): string;
};

type SessionOptions = {
  ports: SyncPorts;
  storage: JsonStorage;
  user: User;
  tokens: Tokens;
  signal: AbortSignal;
  onExpired(): void;
};

export async function openSession(options: SessionOptions): Promise<Session> {
  const { ports, storage, user, signal } = options;
  const { now, newId } = ports;
  const [cache, storedQueue, clock] = await Promise.all([
    openCache(storage, user, dayOf(now())),
    openStoredQueue(storage, user.id),
    openClock(storage, user.id, now),
  ]);
  const queue = createQueue(storedQueue, newId);
  const store = createView(cache.store, queue.store);
  const connection = createConnection((status) =>
    store.setState({ connection: status }),
  );
  const api = createApi({
    ...options,
    clock,
    onContact: connection.setReached,
  });
  const loop = startSyncLoop({
    ports,
    api,
    cache,
    queue,
    clock,
    connection,
    signal,
    onDownloadEnd(problem) {
      const downloadFailure = problem?.message ?? null;
      if (downloadFailure !== store.getState().downloadFailure) {
        store.setState({ downloadFailure });
      }
    },
  });

  function canRecordFor(studentId: string): boolean {
    const { rosterKnown, files } = store.getState();
    return (
      !rosterKnown || files.some(({ student }) => student.id === studentId)
    );
  }

  const logbook: Logbook = {
    ...logbookWrites({
      store,
      now,
      stampTime: clock.now,
      newId,
      async save(edit) {
        await queue.add(edit);
        loop.send();
      },
    }),
    store,
    openStudent: cache.readHistory,
    sync: loop.sync,
    async retry(changeId) {
      await queue.retry(changeId);
      loop.sendNow();
    },
    countDependents: queue.countDependents,
    async discard(changeId) {
      await queue.discard(changeId, canRecordFor);
      loop.send();
    },
  };

  return {
    logbook,
    refreshToken: api.refreshToken,

    // In turn, since a request sent meanwhile with the old tokens would end the sign-in.
    changePassword: (change) =>
      loop.inTurn(async () => {
        const data = parseInput(passwordChangeSchema, change);
        const { accessToken, refreshToken } = await api
          .request(
            { method: "POST", url: "/me/password", data },
            signInReplySchema,
          )
          .catch(
            reword(
              "unreachable",
              "Changing your password needs a connection, and the server didn't answer. If you are signed out, try the new password first.",
            ),
          );
        await api.setTokens({ accessToken, refreshToken });
      }),

    requestDeletion: () =>
      loop.inTurn(async () => {
        const updated = await api
          .request({ method: "POST", url: "/me/deletion-request" }, userSchema)
          .catch(
            reword(
              "unreachable",
              "Your request was not sent. Check your connection and try again.",
            ),
          );
        await cache.updateUser(updated);
      }),
  };
}
