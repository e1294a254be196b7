import type { ReactNode } from "react";

import { progressWeeks } from "@jotwren/domain/chart/progressWeeks";
import { reachesTarget } from "@jotwren/domain/chart/tally";
import type { Week } from "@jotwren/domain/chart/week";
import type { DayRange } from "@jotwren/domain/days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Target from "lucide-react-native/icons/target";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { weekGaps, weekHeadline } from "./chartWords";
import { ProgressStrip } from "./ProgressStrip";
import { type OpenChart, weekOf } from "./shownWeek";
import type { WeekChoice } from "./useWeekChoice";

type Props = {
  open: OpenChart;
  week: Week;
  choice: WeekChoice;
  loggable: DayRange;
};

export function WeekProgress({
  open,
  week,
  choice,
  loggable,
}: Props): ReactNode {
  const { target } = open.chart;
  const reached = reachesTarget(week.tally, target);
  const weeks = progressWeeks(week.monday, choice.thisMonday).map((monday) =>
    weekOf(open, monday, loggable),
  );

  return (
    <Card className="gap-0.5 p-2">
      <View className="gap-0.5 px-2 py-1.5">
        <Text role="heading" variant="title">
          {weekHeadline(week)}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
          <View className="flex-row items-center gap-1">
            <Icon
              glyph={reached ? CircleCheck : Target}
              color={reached ? "met" : "accent"}
              size={16}
            />
            <Text variant="label" color={reached ? "met" : "accent"}>
              {reached ? `Target ${target}% reached` : `Target ${target}%`}
            </Text>
          </View>
          <Text variant="caption" color="muted" className="shrink">
            {weekGaps(week)}
          </Text>
        </View>
      </View>
      {weeks.some(({ tally }) => tally.marked > 0) && (
        <ProgressStrip weeks={weeks} target={target} choice={choice} />
      )}
    </Card>
  );
}
