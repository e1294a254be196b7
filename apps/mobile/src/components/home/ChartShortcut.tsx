import { memo, type ReactNode } from "react";

import { AWAY_LABELS } from "@jotwren/domain/chart/dayRecords";
import { type Day, isSchoolDay, onlyDay } from "@jotwren/domain/days";
import type { ShownChart, StudentFile } from "@jotwren/sync/logbookTypes";
import { dayStatusesIn, marksIn } from "@jotwren/sync/studentFile";
import { useNavigation } from "@react-navigation/native";

import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { LinkRow } from "../common/LinkRow";

const DONE = "Done";

type Props = { file: StudentFile; chart: ShownChart; today: Day };

export const ChartShortcut = memo(function ChartShortcut({
  file,
  chart,
  today,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { id, displayName } = file.student;
  const state = describeToday({ file, chart, today });

  return (
    <Card className="mx-4 mb-2">
      <LinkRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={chart.title}
        value={state}
        valueColor={state === DONE ? "met" : "muted"}
        onPress={() =>
          navigation.navigate("ChartWeek", { studentId: id, chartId: chart.id })
        }
      />
    </Card>
  );
});

function describeToday({ file, chart, today }: Props): string {
  const range = onlyDay(today);
  const goalIds = chart.goals
    .filter((goal) => !goal.archived)
    .map((goal) => goal.id);
  const away = dayStatusesIn(file, range)[0]?.status;

  if (!file.downloaded) return "Not downloaded";
  if (goalIds.length === 0) return "No goals yet";
  if (!isSchoolDay(today)) return "Weekend";
  if (away) return AWAY_LABELS[away];

  const marked = marksIn(file, range).filter(
    (mark) => mark.value !== null && goalIds.includes(mark.goalId),
  ).length;
  return marked === goalIds.length
    ? DONE
    : `${marked} of ${goalIds.length} marked`;
}
