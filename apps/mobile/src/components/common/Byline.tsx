import type { ReactNode } from "react";

import type { Day } from "@jotwren/domain/days";
import type { SyncState } from "@jotwren/sync/logbookTypes";

import { useLogbookState } from "../../state/contexts";
import { loggedAt } from "../../words/dates";
import { authorName, joinParts, SYNC_LABELS } from "../../words/phrases";
import { Text } from "./Text";

type Logged = {
  authorId: string | null;
  authorName: string | null;
  date: Day;
  /** A note shows when it was first logged. Marks and comments have only their last change. */
  createdAt?: string;
  updatedAt: string;
  syncState: SyncState;
};

/** Who logged a record, when, and whether it has left this phone. */
export function Byline({ record }: { record: Logged }): ReactNode {
  const own = useLogbookState((state) => state.user.id === record.authorId);
  return (
    <Text
      variant="caption"
      color={record.syncState === "failed" ? "danger" : "muted"}
    >
      {joinParts([
        own ? "You" : authorName(record),
        loggedAt(record.createdAt ?? record.updatedAt, record.date),
        SYNC_LABELS[record.syncState],
      ])}
    </Text>
  );
}
