import type { ReactNode } from "react";

import { Pressable, Switch, View } from "react-native";

import { usePalette } from "../../theme/usePalette";
import { Text } from "./Text";

type Props = { label: string; value: boolean; onChange(value: boolean): void };

/** The whole row is the control, since a switch alone is under 44 points high. */
export function SwitchRow({ label, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <Text className="flex-1 font-medium">{label}</Text>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ false: palette.outline, true: palette.met }}
          thumbColor={palette.switchThumb}
        />
      </View>
    </Pressable>
  );
}
