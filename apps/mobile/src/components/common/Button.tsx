import type { ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";

import type { ColorName } from "../../theme/palette";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "./Icon";
import { SLOT_TEXT_SCALE, Text } from "./Text";

const LOOKS = {
  primary: { box: "min-h-12 bg-primary px-4", color: "onPrimary" },
  outline: { box: "min-h-12 border border-line bg-surface px-4", color: "ink" },
  destructive: {
    box: "min-h-12 border border-line bg-surface px-4",
    color: "danger",
  },
  link: { box: "min-h-11 min-w-11 px-2", color: "accent" },
} satisfies Record<string, { box: string; color: ColorName }>;

type Props = {
  label: string;
  /** For a label that needs its surroundings to make sense. */
  spokenName?: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** Shows a spinner. For what waits for the network. */
  busy?: boolean;
  className?: string;
};

export function Button({
  label,
  spokenName,
  onPress,
  look = "primary",
  icon,
  busy = false,
  className = "",
}: Props): ReactNode {
  const palette = usePalette();
  const { box, color } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={spokenName ?? label}
      aria-busy={busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-60 ${box} ${className}`}
    >
      {busy && <ActivityIndicator color={palette[color]} />}
      {icon && <Icon glyph={icon} color={color} size={18} />}
      <Text
        variant="strong"
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={look === "link" ? SLOT_TEXT_SCALE : undefined}
      >
        {label}
      </Text>
    </Pressable>
  );
}
