import { z } from "zod";

import { asProblem } from "./problem";
import { cachePrefix, type JsonStorage } from "./storage";

// A Date header counts whole seconds, and two of them are compared.
const HEADER_PRECISION_MS = 2000;

/** The phone's clock, corrected by the server's last reply. */
export type Clock = {
  now(): Date;
  correct(serverTime: Date, roundTripMs: number): void;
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
    correct(serverTime, roundTripMs) {
      const measuredMs = serverTime.getTime() - phoneNow().getTime();
      // A reply can be hours old by the time a suspended app gets to read it.
      const doubtMs = HEADER_PRECISION_MS + roundTripMs;
      if (Math.abs(measuredMs - offsetMs) > doubtMs) {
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
