import { memo, type ReactNode } from "react";

import type { WeekRow } from "@jotwren/domain/chart/week";
import type { Day } from "@jotwren/domain/days";
import type { SyncState } from "@jotwren/sync/logbookTypes";
import isEqual from "fast-deep-equal";
import { View } from "react-native";

import { spokenDay } from "../../words/dates";
import { joinParts, SYNC_LABELS } from "../../words/phrases";
import { HoldablePressable } from "../common/HoldablePressable";
import { Text } from "../common/Text";
import { CellDrawing, shapeOf } from "./CellDrawing";
import { cellLabel, tallyLabel } from "./chartWords";
import { CELL_INSET, GRID_PADDING, useColumnWidth } from "./gridLayout";

type Props = {
  row: WeekRow;
  /** One for each cell. A cell that was never marked has none. */
  syncStates: (SyncState | undefined)[];
  today: Day;
  readOnly: boolean;
  onCycle(goalId: string, date: Day): void;
  onOpenDay(date: Day): void;
  onComment(date: Day): void;
};

/** Each change works the week out afresh, so rows are compared by value: only the changed one redraws. */
export const MarkRow = memo(function MarkRow({
  row,
  syncStates,
  today,
  readOnly,
  onCycle,
  onOpenDay,
  onComment,
}: Props): ReactNode {
  const { goal, cells, tally } = row;
  const cellWidth = useColumnWidth() - 2 * CELL_INSET;

  return (
    <View className="pt-2.5">
      <View className="flex-row items-end gap-3 px-4 pb-1">
        <Text
          color={goal.archived ? "muted" : "ink"}
          className="flex-1 font-medium"
        >
          {goal.label}
          {goal.archived && " (archived)"}
        </Text>
        {/* It keeps its room while empty, so that the first mark cannot rewrap the label and move the cells. */}
        <Text
          variant="caption"
          color="muted"
          aria-hidden={tally.marked === 0}
          aria-label={`${tallyLabel(tally)} met`}
          className={`min-w-11 pb-0.5 text-right ${tally.marked === 0 ? "opacity-0" : "opacity-100"}`}
        >
          {tallyLabel(tally)}
        </Text>
      </View>
      <View className="flex-row" style={{ paddingHorizontal: GRID_PADDING }}>
        {cells.map((cell, column) => {
          const off = cell.off || readOnly;
          const syncState = syncStates[column] ?? "synced";
          return (
            <HoldablePressable
              key={cell.date}
              label={joinParts(
                [
                  goal.label,
                  spokenDay(cell.date),
                  cellLabel(cell),
                  SYNC_LABELS[syncState],
                ],
                ", ",
              )}
              holdLabel="Comment on this day"
              disabled={off}
              onPress={() =>
                cell.away ? onOpenDay(cell.date) : onCycle(goal.id, cell.date)
              }
              onHold={() => onComment(cell.date)}
              style={{ padding: CELL_INSET }}
              className={`active:opacity-70 ${off && cell.value ? "opacity-50" : "opacity-100"}`}
            >
              <CellDrawing
                shape={shapeOf({ ...cell, off }, today)}
                syncState={syncState}
                width={cellWidth}
              />
            </HoldablePressable>
          );
        })}
      </View>
    </View>
  );
}, isEqual);
