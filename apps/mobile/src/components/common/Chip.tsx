import type { ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps } from "react-native";

import type { ColorName } from "../../theme/palette";
import { Icon } from "./Icon";
import { SLOT_TEXT_SCALE, Text } from "./Text";

const TONES = {
  plain: { box: "border-line bg-surface", color: "ink" },
  chosen: { box: "border-primary bg-primary", color: "onPrimary" },
  accent: { box: "border-accentBright bg-accentSoft", color: "accent" },
  danger: { box: "border-danger bg-dangerSoft", color: "danger" },
} satisfies Record<string, { box: string; color: ColorName }>;

type Props = Pick<PressableProps, "role" | "aria-label" | "aria-checked"> & {
  label: string;
  onPress(): void;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
};

export function Chip({
  label,
  onPress,
  tone = "plain",
  icon,
  ...spoken
}: Props): ReactNode {
  const { box, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...spoken}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-60 ${box}`}
    >
      {icon && <Icon glyph={icon} color={color} size={17} />}
      <Text
        color={color}
        className="shrink font-medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={SLOT_TEXT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
