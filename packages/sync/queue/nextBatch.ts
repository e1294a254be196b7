import { LIMITS } from "@jotwren/domain/limits";

import { type ItemsByKey, isNewRecord, parentKeys } from "./queueItem";

/** The keys of the items for the next request, in order. */
export function nextBatch(items: ItemsByKey): string[] {
  const batch = new Set<string>();
  const isMissing = (key: string): boolean =>
    isNewRecord(items.get(key)) && !batch.has(key);

  for (const item of items.values()) {
    if (item.failure || parentKeys(item).some(isMissing)) continue;
    // Settings travel alone, and keep their place: the school year decides which dates are allowed.
    if (item.change.kind === "settings") {
      if (batch.size === 0) batch.add(item.key);
      break;
    }
    batch.add(item.key);
    if (batch.size === LIMITS.batchWrites) break;
  }
  return [...batch];
}
