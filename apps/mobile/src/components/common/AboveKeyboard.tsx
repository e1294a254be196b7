import type { PropsWithChildren, ReactNode } from "react";

import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Floats at the bottom of the screen. Its children end with room for the home bar. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // An open keyboard covers the home bar, so that room slides behind it.
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={styles.floating}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    gap: 8,
    pointerEvents: "box-none",
  },
});
