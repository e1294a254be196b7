import type { User } from "@jotwren/domain/user";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CacheState } from "../cache/cacheState";
import { keepIfSame } from "../keepIfSame";
import type { LogbookState, StudentFile } from "../logbookTypes";
import type { QueueState } from "../queue/storedQueue";
import { aToZ, buildFile } from "./buildFile";

type Sources = CacheState & QueueState;

function userIn({ user, byStudent }: Sources): User {
  // A failed change would go on hiding every later one.
  const waiting = [...(byStudent.get(null)?.values() ?? [])].filter(
    (item) => !item.failure,
  );
  return Object.assign({}, user, ...waiting.map(({ change }) => change.record));
}

function byName(
  { student: a }: StudentFile,
  { student: b }: StudentFile,
): number {
  return aToZ.compare(a.displayName, b.displayName) || aToZ.compare(a.id, b.id);
}

function changedStudentIds(now: Sources, before: Sources | null): string[] {
  return [
    ...new Set([
      ...now.students.keys(),
      ...now.byStudent.keys(),
      ...(before?.students.keys() ?? []),
    ]),
  ]
    .filter((id) => id !== null)
    .filter(
      (id) =>
        now.students.get(id) !== before?.students.get(id) ||
        now.byStudent.get(id) !== before?.byStudent.get(id),
    );
}

/** Builds only the files whose sources have changed, and sorts only when a name has. */
function updateFiles(
  files: StudentFile[],
  now: Sources,
  before: Sources | null,
): StudentFile[] {
  const byId = new Map(files.map((file) => [file.student.id, file]));
  let changed = false;
  let renamed = false;
  for (const studentId of changedStudentIds(now, before)) {
    const held = byId.get(studentId);
    const cached = now.students.get(studentId);
    const queued = now.byStudent.get(studentId);
    const file = buildFile({ studentId, cached, queued }, held);
    if (file) byId.set(studentId, file);
    else byId.delete(studentId);
    changed ||= byId.get(studentId) !== held;
    renamed ||= file?.student.displayName !== held?.student.displayName;
  }
  if (renamed) return [...byId.values()].sort(byName);
  return changed ? [...byId.values()] : files;
}

/** The store that screens read. It follows the cache and the queue. */
export function createView(
  cache: StoreApi<CacheState>,
  queue: StoreApi<QueueState>,
): StoreApi<LogbookState> {
  let sources: Sources = { ...cache.getState(), ...queue.getState() };
  const store = createStore<LogbookState>(() => ({
    user: userIn(sources),
    files: updateFiles([], sources, null),
    rosterKnown: sources.rosterKnown,
    unsent: sources.unsent,
    connection: "online",
    downloadFailure: null,
  }));

  function update(): void {
    const before = sources;
    sources = { ...cache.getState(), ...queue.getState() };
    store.setState(({ user, files }) => ({
      user: keepIfSame(user, userIn(sources)),
      files: updateFiles(files, sources, before),
      rosterKnown: sources.rosterKnown,
      unsent: sources.unsent,
    }));
  }
  cache.subscribe(update);
  queue.subscribe(update);
  return store;
}
