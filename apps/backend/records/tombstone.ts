import type { Tombstone } from "@jotwren/domain/record";

export function tombstoneOf(row: { id: string; version: number }): Tombstone {
  return { id: row.id, deleted: true, version: row.version };
}
