import type { ReactNode } from "react";

import { AWAY_LABELS } from "@jotwren/domain/chart/dayRecords";
import type { TotaledDay } from "@jotwren/domain/chart/week";
import { View } from "react-native";

import { spokenDay } from "../../words/dates";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";
import { tallyLabel } from "./chartWords";
import { GRID_PADDING } from "./gridLayout";

export function DayTotals({ days }: { days: TotaledDay[] }): ReactNode {
  return (
    <View
      className="flex-row pt-1.5"
      style={{ paddingHorizontal: GRID_PADDING }}
    >
      {days.map(({ date, away, tally }) => (
        <View key={date} className="flex-1">
          {(away !== null || tally.marked > 0) && (
            <Text
              variant={away ? "tiny" : "label"}
              color="muted"
              aria-label={`Total for ${spokenDay(date)}: ${away ? AWAY_LABELS[away] : `${tallyLabel(tally)} met`}`}
              maxFontSizeMultiplier={SLOT_TEXT_SCALE}
              className="text-center"
            >
              {away ? AWAY_LABELS[away] : `${tally.met}/${tally.marked}`}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
