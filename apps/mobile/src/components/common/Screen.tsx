import type { PropsWithChildren, ReactNode } from "react";

import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DemoBanner } from "../../demo/DemoBanner";
import { AboveKeyboard } from "./AboveKeyboard";
import { ToastStack } from "./ToastStack";

/** The room that scrolling content leaves at its end, for the home bar and a toast. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + 72;
}

/** The frame of every screen in the navigator. The footer and the toasts ride on the keyboard. */
export function Screen({
  children,
  footer,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas">
      <DemoBanner />
      {children}
      <AboveKeyboard>
        <ToastStack />
        {footer ?? (
          <View pointerEvents="none" style={{ height: insets.bottom + 4 }} />
        )}
      </AboveKeyboard>
    </View>
  );
}
