import type { PropsWithChildren, ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { ColorName } from "../../theme/palette";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TONES = {
  quiet: { box: "bg-sunken", color: "muted" },
  accent: { box: "bg-accentSoft", color: "accent" },
  danger: { box: "bg-dangerSoft", color: "danger" },
} satisfies Record<string, { box: string; color: ColorName }>;

type Props = PropsWithChildren<{
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONES;
}>;

/** A standing message. Its children are what can be done about it. */
export function Notice({
  icon,
  message,
  tone = "quiet",
  children,
}: Props): ReactNode {
  const { box, color } = TONES[tone];
  return (
    <View className={`gap-3 rounded-xl p-3 ${box}`}>
      <View className="flex-row gap-2.5">
        <Icon glyph={icon} color={color} />
        <Text className="flex-1">{message}</Text>
      </View>
      {children}
    </View>
  );
}
