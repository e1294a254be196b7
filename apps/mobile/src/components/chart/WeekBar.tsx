import type { ReactNode } from "react";

import { percentMet } from "@jotwren/domain/chart/tally";
import type { Week } from "@jotwren/domain/chart/week";
import { type Day, shiftDay } from "@jotwren/domain/days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { announce } from "../../words/announce";
import { weekAge, weekSpan } from "../../words/dates";
import { joinParts } from "../../words/phrases";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { SLOT_TEXT_SCALE, Text } from "../common/Text";
import type { WeekChoice } from "./useWeekChoice";

export function WeekBar({
  week,
  choice,
}: {
  week: Week;
  choice: WeekChoice;
}): ReactNode {
  const previous = shiftDay(week.monday, -7);
  const next = shiftDay(week.monday, 7);
  const percent = percentMet(week.tally);

  // A screen reader's focus stays on the arrow, so the new week has to be said aloud.
  function goTo(monday: Day): void {
    choice.show(monday);
    announce(weekSpan(monday));
  }

  return (
    <View className="flex-row items-center pb-2 pl-4 pr-1 pt-1">
      <View accessible role="heading" className="flex-1">
        <Text variant="heading" maxFontSizeMultiplier={SLOT_TEXT_SCALE}>
          {weekSpan(week.monday)}
        </Text>
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={SLOT_TEXT_SCALE}
        >
          {joinParts([
            weekAge(week.monday, choice.thisMonday),
            percent !== null && `${percent}%`,
          ])}
        </Text>
      </View>
      {week.monday !== choice.thisMonday && (
        <Button
          label="This week"
          look="link"
          onPress={() => goTo(choice.thisMonday)}
        />
      )}
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        disabled={!choice.canShow(previous)}
        onPress={() => goTo(previous)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        disabled={!choice.canShow(next)}
        onPress={() => goTo(next)}
      />
    </View>
  );
}
