import { useEffect, useRef } from "react";

import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

/** A brief squeeze each time `value` changes, unless the system asks for reduced motion. */
export function usePopOnChange(value: string): AnimatedStyle<ViewStyle> {
  const scale = useSharedValue(1);
  const drawn = useRef(value);

  useEffect(() => {
    if (drawn.current === value) return;
    drawn.current = value;
    scale.set(
      withSequence(
        ReduceMotion.System,
        withTiming(0.88, { duration: 50 }),
        withTiming(1, { duration: 130 }),
      ),
    );
  }, [value, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
