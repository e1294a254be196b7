import pLimit from "p-limit";

import type { Api } from "../api/api";
import type { Cache } from "../cache/cache";
import type { Clock } from "../clock";
import type { SyncPorts } from "../ports";
import { asProblem, type Problem } from "../problem";
import type { Queue } from "../queue/queue";
import { createBackoff } from "./backoff";
import type { Connection } from "./connection";
import { download } from "./download";
import { createSender } from "./sender";

/** One exchange with the server runs at a time, so an older reply never lands on a newer one. */
type SyncLoop = {
  send(): void;
  /** Sends without waiting out the backoff. */
  sendNow(): void;
  sync(): Promise<void>;
  inTurn(exchange: () => Promise<void>): Promise<void>;
};

type SyncLoopOptions = {
  ports: Pick<SyncPorts, "watchConnection" | "watchForeground">;
  api: Api;
  cache: Cache;
  queue: Queue;
  clock: Clock;
  connection: Connection;
  signal: AbortSignal;
  onDownloadEnd(problem: Problem | null): void;
};

export function startSyncLoop(options: SyncLoopOptions): SyncLoop {
  const { ports, api, cache, queue, connection, signal } = options;
  const inTurn = pLimit(1);
  const isOnline = (): boolean => connection.hasNetwork() && !signal.aborted;

  /** Calls made before the job has begun share one run of it. */
  function shared(job: () => Promise<void>): () => Promise<void> {
    let next: Promise<void> | null = null;
    return () => {
      next ??= inTurn(() => {
        next = null;
        return job();
      });
      return next;
    };
  }

  const backoff = createBackoff(() => send(), signal);
  const sendReady = createSender({
    ...options,
    backoff,
    isOnline,
    onAccessLost: () => sync(),
  });

  let wokeUp = false;
  const send = shared(sendReady);
  const sync = shared(async () => {
    if (!isOnline()) return;
    if (wokeUp) {
      wokeUp = false;
      backoff.cutShort();
      await queue.revive().catch(asProblem);
    }
    const wasBackingOff = backoff.isWaiting();
    await sendReady();
    if (!isOnline()) return;
    options.onDownloadEnd(await download(api, cache));
    // The download has shown that the server is back.
    if (wasBackingOff && connection.reachesServer()) {
      backoff.cutShort();
      await sendReady();
    }
  });

  function wake(): void {
    wokeUp = true;
    void sync();
  }

  const unwatchForeground = ports.watchForeground(wake);
  const unwatchConnection = ports.watchConnection((online) => {
    const reconnected = online && !connection.hasNetwork();
    connection.setNetwork(online);
    if (reconnected) wake();
  });
  function unwatch(): void {
    unwatchForeground();
    unwatchConnection();
  }
  if (signal.aborted) unwatch();
  else signal.addEventListener("abort", unwatch);

  return {
    send,
    sendNow() {
      backoff.cutShort();
      void send();
    },
    sync,
    inTurn,
  };
}
