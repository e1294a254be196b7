import type { ReactNode } from "react";

import { ActivityIndicator, View } from "react-native";

import { usePalette } from "../../theme/usePalette";
import { Text } from "./Text";

export function BusyNotice({ label }: { label: string }): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="items-center gap-3 px-8 py-16"
    >
      <ActivityIndicator aria-hidden size="large" color={palette.muted} />
      <Text color="muted" className="text-center">
        {label}…
      </Text>
    </View>
  );
}
