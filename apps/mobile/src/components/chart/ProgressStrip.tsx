import { memo, type ReactNode } from "react";

import {
  percentMet,
  reachesTarget,
  type Tally,
} from "@jotwren/domain/chart/tally";
import type { Week } from "@jotwren/domain/chart/week";
import type { Day } from "@jotwren/domain/days";
import isEqual from "fast-deep-equal";
import { Pressable, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { usePalette } from "../../theme/usePalette";
import { monthAndDay } from "../../words/dates";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";
import type { WeekChoice } from "./useWeekChoice";

const PLOT_HEIGHT = 76;
// A week of 0% still has a stub, which tells it from a week without marks.
const STUB_HEIGHT = 4;

function topOf(percent: number): number {
  return 1 + (PLOT_HEIGHT - STUB_HEIGHT - 1) * (1 - percent / 100);
}

type Props = { weeks: Week[]; target: number; choice: WeekChoice };

/** Six weeks against the target line. A tap goes to that week. */
export function ProgressStrip({ weeks, target, choice }: Props): ReactNode {
  return (
    <View className="flex-row">
      {weeks.map(({ monday, tally }) => (
        <WeekColumn
          key={monday}
          monday={monday}
          tally={tally}
          target={target}
          choice={choice}
        />
      ))}
    </View>
  );
}

type ColumnProps = {
  monday: Day;
  tally: Tally;
  target: number;
  choice: WeekChoice;
};

const WeekColumn = memo(function WeekColumn({
  monday,
  tally,
  target,
  choice,
}: ColumnProps): ReactNode {
  const palette = usePalette();
  const percent = percentMet(tally);
  const shown = monday === choice.monday;
  const disabled = !choice.canShow(monday);

  return (
    <Pressable
      role="button"
      aria-label={`Week of ${monthAndDay(monday)}, ${percent === null ? "no marks" : `${percent}% met`}`}
      aria-selected={shown}
      disabled={disabled}
      onPress={() => choice.show(monday)}
      className={`flex-1 rounded-xl py-2 active:opacity-60 ${shown ? "bg-sunken" : "bg-transparent"}`}
    >
      <Svg width="100%" height={PLOT_HEIGHT} pointerEvents="none">
        {percent !== null && (
          <Rect
            x="20%"
            width="60%"
            y={topOf(percent)}
            height={PLOT_HEIGHT - topOf(percent)}
            rx={5}
            opacity={disabled ? 0.4 : 1}
            fill={reachesTarget(tally, target) ? palette.met : palette.outline}
          />
        )}
        <Line
          x1="0%"
          x2="100%"
          y1={topOf(target)}
          y2={topOf(target)}
          stroke={palette.accentBright}
          strokeWidth={2}
        />
      </Svg>
      <Text
        variant="label"
        color={percent === null ? "disabled" : "ink"}
        maxFontSizeMultiplier={SLOT_TEXT_SCALE}
        className="pt-1.5 text-center"
      >
        {percent === null ? "–" : `${percent}%`}
      </Text>
      <Text
        variant="tiny"
        color={disabled ? "disabled" : "muted"}
        maxFontSizeMultiplier={SLOT_TEXT_SCALE}
        className="text-center"
      >
        {monthAndDay(monday)}
      </Text>
    </Pressable>
  );
}, isEqual);
