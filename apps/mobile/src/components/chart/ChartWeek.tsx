import { type ReactNode, useCallback, useState } from "react";

import type { Day } from "@jotwren/domain/days";
import { ScrollView, View } from "react-native";

import { useSyncPolling } from "../../state/useSyncPolling";
import { useLoggableDays } from "../../state/useToday";
import { DaySheet, type OpenDay } from "../chartDay/DaySheet";
import { useScrollEndPadding } from "../common/Screen";
import { usePullToSync } from "../common/usePullToSync";
import { ChartNotices } from "./ChartNotices";
import { DayHeaders } from "./DayHeaders";
import { MarkGrid } from "./MarkGrid";
import { ShareSheet } from "./ShareSheet";
import { commentsInWeek, type OpenChart, weekOf } from "./shownWeek";
import { UnsavedComments } from "./UnsavedComments";
import { useChartHeader } from "./useChartHeader";
import { useWeekChoice } from "./useWeekChoice";
import { WeekBar } from "./WeekBar";
import { WeekComments } from "./WeekComments";
import { WeekProgress } from "./WeekProgress";
import { WeekSwipe } from "./WeekSwipe";

export function ChartWeek({ open }: { open: OpenChart }): ReactNode {
  const loggable = useLoggableDays();
  const choice = useWeekChoice();
  const [openDay, setOpenDay] = useState<OpenDay | null>(null);
  const [sharing, setSharing] = useState(false);
  const showDay = useCallback(
    (date: Day) => setOpenDay({ date, focusComment: false }),
    [],
  );
  const commentOn = useCallback(
    (date: Day) => setOpenDay({ date, focusComment: true }),
    [],
  );
  const share = useCallback(() => setSharing(true), []);
  useChartHeader(open, share);
  // A colleague may be marking the same chart.
  useSyncPolling();

  const week = weekOf(open, choice.monday, loggable);
  const comments = commentsInWeek(open, choice.monday);

  return (
    <>
      <WeekSwipe choice={choice}>
        <View className="border-b border-line bg-surface pb-2">
          <WeekBar week={week} choice={choice} />
          <DayHeaders
            days={week.days}
            today={loggable.to}
            commented={comments.map((comment) => comment.date)}
            onOpen={showDay}
            onComment={commentOn}
          />
        </View>
        <ScrollView
          refreshControl={usePullToSync()}
          contentContainerStyle={{ paddingBottom: useScrollEndPadding() }}
        >
          <MarkGrid
            open={open}
            week={week}
            today={loggable.to}
            onOpenDay={showDay}
            onComment={commentOn}
          />
          <View className="gap-4 p-4">
            <UnsavedComments
              chartId={open.chart.id}
              week={week}
              onComment={commentOn}
            />
            <ChartNotices open={open} />
            <WeekProgress
              open={open}
              week={week}
              choice={choice}
              loggable={loggable}
            />
            <WeekComments comments={comments} onOpenDay={showDay} />
          </View>
        </ScrollView>
      </WeekSwipe>
      {openDay && (
        <DaySheet
          key={openDay.date}
          open={open}
          day={openDay}
          onClosed={() => setOpenDay(null)}
        />
      )}
      {sharing && (
        <ShareSheet
          open={open}
          week={week}
          comments={comments}
          onClosed={() => setSharing(false)}
        />
      )}
    </>
  );
}
