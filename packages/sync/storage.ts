import type { ZodType } from "zod";

import type { KeyValueStorage } from "./ports";
import { Problem } from "./problem";

const FORMAT = "v1";

/** Holds whoever is signed in, or was until the server ended the sign-in. */
export const USER_KEY = `${FORMAT}/user`;

export function cachePrefix(userId: string): string {
  return `${FORMAT}/${userId}/cache/`;
}

export function queuePrefix(userId: string): string {
  return `${FORMAT}/${userId}/queue/`;
}

/** Every call that the phone refuses rejects with a "storage" `Problem`. */
export type JsonStorage = {
  keysUnder(prefix: string): Promise<string[]>;
  /** Null when the value is missing or damaged. */
  read<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Resolves once the calls that are under way have ended. */
  settled(): Promise<unknown>;
};

export function throwStorageProblem(): never {
  throw new Problem(
    "storage",
    "This phone couldn't save that. Free up some space and try again.",
  );
}

function parseStored<Value>(
  text: string,
  schema: ZodType<Value>,
): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Refuses every call once `signal` aborts, so that nothing is stored after a sign-out. */
export function openJsonStorage(
  storage: KeyValueStorage,
  signal?: AbortSignal,
): JsonStorage {
  const underWay = new Set<Promise<unknown>>();

  async function guard<Result>(call: () => Promise<Result>): Promise<Result> {
    if (signal?.aborted) {
      throw new Problem("storage", "Sign in again to save this.");
    }
    const result = call().catch(throwStorageProblem);
    underWay.add(result);
    return result.finally(() => underWay.delete(result));
  }

  return {
    async keysUnder(prefix) {
      const keys = await guard(() => storage.keys());
      return keys.filter((key) => key.startsWith(prefix));
    },
    async read(key, schema) {
      const text = await guard(() => storage.read(key));
      return text === null ? null : parseStored(text, schema);
    },
    write: (key, value) =>
      guard(() => storage.write(key, JSON.stringify(value))),
    remove: (keys) => guard(() => storage.remove(keys)),
    settled: () => Promise.allSettled([...underWay]),
  };
}
