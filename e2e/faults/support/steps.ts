import fc from "fast-check";

import type { EDITS } from "./edits";
import type { NetworkFault } from "./network";

const HOUR_MS = 60 * 60 * 1000;

type Happening =
  | "sync"
  | "foreground"
  | "longOutage"
  | "goOffline"
  | "goOnline"
  | "restart"
  | "releaseReplies"
  | "landLateRequests"
  | "unshare"
  | "share"
  | "signOutAll";

function weighted<Value>(...choices: [Value, number][]) {
  return fc.oneof(
    ...choices.map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

/** On one phone, under the given faults: something its user does, then something that happens. Either may be left out. */
const step = fc.record({
  phoneIndex: fc.nat(2),
  action: weighted<keyof typeof EDITS | "retry" | "discard" | null>(
    [null, 8],
    ["addNote", 8],
    ["editNote", 5],
    ["deleteNote", 3],
    ["tap", 6],
    ["clearMark", 1],
    ["comment", 3],
    ["setDayStatus", 2],
    ["saveChart", 2],
    ["saveGoal", 2],
    ["addStudent", 2],
    ["renameStudent", 1],
    ["deleteStudent", 3],
    ["changeSettings", 1],
    ["retry", 2],
    ["discard", 2],
  ),
  happening: weighted<Happening | null>(
    [null, 24],
    ["sync", 10],
    ["foreground", 3],
    ["longOutage", 1],
    ["goOffline", 3],
    ["goOnline", 7],
    ["restart", 4],
    ["releaseReplies", 8],
    ["landLateRequests", 2],
    ["unshare", 1],
    ["share", 3],
    ["signOutAll", 1],
  ),
  networkFault: weighted<NetworkFault | null>(
    [null, 10],
    ["lostReply", 2],
    ["heldReply", 2],
    ["lateRequest", 2],
    ["badGateway", 1],
  ),
  writesBeforeKill: fc.oneof(
    { arbitrary: fc.constant(Infinity), weight: 3 },
    { arbitrary: fc.nat(5), weight: 1 },
  ),
  // Mostly the first of everything, so that the phones meet on the same records.
  pick: weighted([0, 6], [1, 2], [2, 1]),
  date: fc.constantFrom("2026-10-01", "2026-10-02", "2026-09-29", "2026-09-30"),
  clockErrorMs: weighted([0, 8], [3 * HOUR_MS, 1], [-3 * HOUR_MS, 1]),
});

export type Step =
  typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** An edit that its user takes back in the very next step. */
const changeOfMind = fc
  .tuple(
    step,
    step,
    fc.constantFrom(
      { make: "addNote", takeBack: "deleteNote" },
      { make: "tap", takeBack: "clearMark" },
    ),
  )
  .map(([first, second, { make, takeBack }]): Step[] => {
    const sameRecord = {
      phoneIndex: first.phoneIndex,
      date: first.date,
      pick: 0,
    };
    return [
      { ...first, ...sameRecord, action: make },
      { ...second, ...sameRecord, action: takeBack },
    ];
  });

const scene = fc.oneof(
  { arbitrary: fc.tuple(step), weight: 2 },
  { arbitrary: changeOfMind, weight: 1 },
);

export const stories = fc
  .array(scene, { maxLength: 60, size: "max" })
  .map((scenes) => scenes.flat());
