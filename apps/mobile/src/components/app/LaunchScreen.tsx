import type { ReactNode } from "react";

import { View } from "react-native";

import { WrenMark } from "../common/WrenMark";

/** Carries on from the splash screen while storage is read. */
export function LaunchScreen(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Jotwren"
      className="flex-1 items-center justify-center bg-canvas"
    >
      <WrenMark size={120} />
    </View>
  );
}
