import type { SyncState } from "@jotwren/sync/logbookTypes";

/** "1 day", "2 days" */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that apply. */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator = " · ",
): string {
  return parts.filter(Boolean).join(separator);
}

export function authorName(record: { authorName: string | null }): string {
  return record.authorName ?? "A former colleague";
}

export const SYNC_LABELS: Record<SyncState, string | null> = {
  synced: null,
  queued: "Waiting to send",
  failed: "Not sent",
};
