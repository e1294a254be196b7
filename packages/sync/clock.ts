import { z } from "zod";

import { asProblem } from "./problem";
import { cachePrefix, type JsonStorage } from "./storage";

// A Date header counts whole seconds and takes a moment to arrive.
const HEADER_PRECISION_MS = 2000;

/** The phone's clock, corrected by the server's last reply. */
export type Clock = {
  now(): Date;
  correct(serverTime: Date): void;
};

export async function openClock(
  storage: JsonStorage,
  userId: string,
  phoneNow: () => Date,
): Promise<Clock> {
  const key = `${cachePrefix(userId)}clock`;
  let offsetMs = (await storage.read(key, z.number()).catch(() => null)) ?? 0;

  return {
    now: () => new Date(phoneNow().getTime() + offsetMs),
    correct(serverTime) {
      const measuredMs = serverTime.getTime() - phoneNow().getTime();
      if (Math.abs(measuredMs - offsetMs) > HEADER_PRECISION_MS) {
        offsetMs = measuredMs;
        storage.write(key, offsetMs).catch(asProblem);
      }
    },
  };
}

/** An edit beats the value that it replaces, even when the clock has gone back. */
export function stampAfter(replaced: string | null, now: Date): string {
  const earliest = replaced === null ? 0 : Date.parse(replaced) + 1;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}
