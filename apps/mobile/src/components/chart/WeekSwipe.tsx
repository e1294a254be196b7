import { type PropsWithChildren, type ReactNode, useMemo } from "react";

import { shiftDay } from "@jotwren/domain/days";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { WeekChoice } from "./useWeekChoice";

const SWIPE_DISTANCE = 56;
const BACK_GESTURE_EDGE = 32;

/** A swipe to the right shows the week before, and one to the left the week after. */
export function WeekSwipe({
  choice,
  children,
}: PropsWithChildren<{ choice: WeekChoice }>): ReactNode {
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("week-swipe")
        .runOnJS(true)
        .activeOffsetX([-20, 20])
        .failOffsetY([-16, 16])
        .hitSlop({ left: -BACK_GESTURE_EDGE })
        .onEnd(({ translationX }, completed) => {
          if (!completed || Math.abs(translationX) < SWIPE_DISTANCE) return;
          choice.show(shiftDay(choice.monday, translationX > 0 ? -7 : 7));
        }),
    [choice],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}
