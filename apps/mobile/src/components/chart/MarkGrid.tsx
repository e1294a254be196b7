import { type ReactNode, useCallback, useMemo } from "react";

import type { Week } from "@jotwren/domain/chart/week";
import { type Day, fridayOf } from "@jotwren/domain/days";
import { marksIn } from "@jotwren/sync/studentFile";
import { useNavigation } from "@react-navigation/native";
import Target from "lucide-react-native/icons/target";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useLogbook, usePorts } from "../../state/contexts";
import { useToastFailure } from "../../state/failures";
import { Button } from "../common/Button";
import { HOLD_MS } from "../common/HoldablePressable";
import { Placard } from "../common/Placard";
import { Text } from "../common/Text";
import { DayTotals } from "./DayTotals";
import { columnAt, useColumnWidth } from "./gridLayout";
import { MarkRow } from "./MarkRow";
import { findMark, type OpenChart } from "./shownWeek";

type Props = {
  open: OpenChart;
  week: Week;
  today: Day;
  onOpenDay(date: Day): void;
  onComment(date: Day): void;
};

export function MarkGrid({
  open: { file, chart },
  week,
  today,
  onOpenDay,
  onComment,
}: Props): ReactNode {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { lightHaptic } = usePorts();
  const toastFailure = useToastFailure();
  const columnWidth = useColumnWidth();
  const { id: chartId, studentId } = chart;
  const marks = marksIn(file, { from: week.monday, to: fridayOf(week.monday) });

  const cycle = useCallback(
    (goalId: string, date: Day) => {
      lightHaptic();
      logbook
        .cycleMark(studentId, { chartId, goalId, date })
        .catch(toastFailure);
    },
    [logbook, studentId, chartId, lightHaptic, toastFailure],
  );

  // Cells take their own holds. This one covers the labels and totals between them.
  const holdColumn = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId("column-hold")
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .onStart(({ x }) => {
          const day = week.days[columnAt(x, columnWidth)];
          if (day && !day.off) onComment(day.date);
        }),
    [week.days, columnWidth, onComment],
  );

  if (week.rows.length === 0) {
    return (
      <View className="border-b border-line bg-surface">
        <Placard
          icon={Target}
          title="No goals yet"
          message="Add what this student is working on, then mark each day here."
        >
          <Button
            label="Add a goal"
            onPress={() =>
              navigation.navigate("ChartEdit", { studentId, chart })
            }
          />
        </Placard>
      </View>
    );
  }

  return (
    <GestureDetector gesture={holdColumn} touchAction="pan-y">
      <View
        collapsable={false}
        className="border-b border-line bg-surface pb-3"
      >
        {week.rows.map((row) => (
          <MarkRow
            key={row.goal.id}
            row={row}
            syncStates={row.cells.map(
              (cell) => findMark(marks, row.goal.id, cell.date)?.syncState,
            )}
            today={today}
            readOnly={chart.archived || row.goal.archived}
            onCycle={cycle}
            onOpenDay={onOpenDay}
            onComment={onComment}
          />
        ))}
        <DayTotals days={week.days} />
        {week.tally.marked === 0 && week.unmarked > 0 && !chart.archived && (
          <Text variant="caption" color="muted" className="px-4">
            Tap once for met, twice for not met.
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}
