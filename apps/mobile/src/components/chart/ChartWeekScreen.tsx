import type { ReactNode } from "react";

import type { StudentFile } from "@jotwren/sync/logbookTypes";
import Target from "lucide-react-native/icons/target";

import type { ScreenProps } from "../../navigation/routes";
import { AwaitingDownload } from "../common/AwaitingDownload";
import { Placard } from "../common/Placard";
import { Screen } from "../common/Screen";
import { StudentGate } from "../student/StudentGate";
import { ChartWeek } from "./ChartWeek";

export function ChartWeekScreen({
  route,
}: ScreenProps<"ChartWeek">): ReactNode {
  const { studentId, chartId } = route.params;

  function drawChart(file: StudentFile): ReactNode {
    const chart = file.charts.find(({ id }) => id === chartId);
    if (!chart) {
      return (
        <Placard
          icon={Target}
          title="This chart is gone"
          message="It was discarded before it was sent. Go back to start a new one."
        />
      );
    }
    // Part of a download would show marked cells as blank.
    if (!file.downloaded && chart.syncState === "synced")
      return <AwaitingDownload what="this chart" />;
    return <ChartWeek open={{ file, chart }} />;
  }

  return (
    <Screen>
      <StudentGate studentId={studentId}>{drawChart}</StudentGate>
    </Screen>
  );
}
