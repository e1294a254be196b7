import type { KeyValueStorage } from "../ports";
import { createGate, type Gate } from "./gate";

type Operation = keyof KeyValueStorage;

/** `keyPart` narrows a rule to the keys that contain it, such as "/queue/" or "2026-09". */
type Rule = { operation: Operation; keyPart: string };

export function createFakeStorage() {
  const values = new Map<string, string>();
  const calls: { operation: Operation; key: string; characters: number }[] = [];
  const holds: (Rule & { gate: Gate })[] = [];
  let refusals: Rule[] = [];

  async function admit(operation: Operation, key: string, value = "") {
    const applies = (rule: Rule) =>
      rule.operation === operation && key.includes(rule.keyPart);
    await Promise.all(holds.filter(applies).map(({ gate }) => gate.pass()));
    if (refusals.some(applies)) throw new Error("The disk refused.");
    calls.push({ operation, key, characters: value.length });
  }

  const port: KeyValueStorage = {
    async keys() {
      await admit("keys", "");
      return [...values.keys()];
    },
    async read(key) {
      await admit("read", key, values.get(key));
      return values.get(key) ?? null;
    },
    async write(key, value) {
      await admit("write", key, value);
      values.set(key, value);
    },
    async remove(keys) {
      await admit("remove", keys.join());
      for (const key of keys) values.delete(key);
    },
  };

  return {
    port,
    values,
    /** Gives the calls of one kind that have been made since it was last called. */
    takeCalls: (operation: Operation) =>
      calls.splice(0).filter((call) => call.operation === operation),
    keysWith: (keyPart: string) =>
      [...values.keys()].filter((key) => key.includes(keyPart)),
    refuse(operation: Operation, keyPart = "") {
      refusals.push({ operation, keyPart });
    },
    recover() {
      refusals = [];
    },
    /** Makes these calls wait for `release`. */
    hold(operation: Operation, keyPart = "") {
      const gate = createGate();
      holds.push({ operation, keyPart, gate });
      return gate;
    },
  };
}
