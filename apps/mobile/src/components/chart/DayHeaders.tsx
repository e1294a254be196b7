import type { ReactNode } from "react";

import { AWAY_LABELS } from "@jotwren/domain/chart/dayRecords";
import type { SchoolDay } from "@jotwren/domain/chart/week";
import type { Day } from "@jotwren/domain/days";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { View } from "react-native";

import type { ColorName } from "../../theme/palette";
import { dayOfMonth, spokenDay, weekdayName } from "../../words/dates";
import { joinParts } from "../../words/phrases";
import { HoldablePressable } from "../common/HoldablePressable";
import { Icon } from "../common/Icon";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";
import { CELL_INSET, GRID_PADDING } from "./gridLayout";

const LOOKS = {
  usual: {
    box: "bg-transparent",
    weekday: "muted",
    number: "ink",
    marker: "accent",
  },
  today: {
    box: "bg-primary",
    weekday: "onPrimary",
    number: "onPrimary",
    marker: "accentOnPrimary",
  },
  off: {
    box: "bg-transparent",
    weekday: "disabled",
    number: "disabled",
    marker: "accent",
  },
} satisfies Record<
  string,
  { box: string; weekday: ColorName; number: ColorName; marker: ColorName }
>;

type Props = {
  days: SchoolDay[];
  today: Day;
  commented: Day[];
  onOpen(date: Day): void;
  onComment(date: Day): void;
};

export function DayHeaders({
  days,
  today,
  commented,
  onOpen,
  onComment,
}: Props): ReactNode {
  return (
    <View className="flex-row" style={{ paddingHorizontal: GRID_PADDING }}>
      {days.map(({ date, away, off }) => {
        const hasComment = commented.includes(date);
        const openLook = date === today ? LOOKS.today : LOOKS.usual;
        const look = off ? LOOKS.off : openLook;
        return (
          <HoldablePressable
            key={date}
            label={joinParts(
              [
                spokenDay(date),
                date === today && "today",
                away && AWAY_LABELS[away],
                hasComment && "has a comment",
              ],
              ", ",
            )}
            holdLabel="Comment on this day"
            disabled={off}
            onPress={() => onOpen(date)}
            onHold={() => onComment(date)}
            style={{ marginHorizontal: CELL_INSET }}
            className={`min-h-12 flex-1 items-center justify-center rounded-xl active:opacity-60 ${look.box}`}
          >
            <Text
              variant="caption"
              color={look.weekday}
              maxFontSizeMultiplier={SLOT_TEXT_SCALE}
            >
              {weekdayName(date)}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text
                variant="heading"
                color={look.number}
                maxFontSizeMultiplier={SLOT_TEXT_SCALE}
              >
                {dayOfMonth(date)}
              </Text>
              {hasComment && (
                <Icon glyph={MessageSquareText} color={look.marker} size={14} />
              )}
            </View>
          </HoldablePressable>
        );
      })}
    </View>
  );
}
