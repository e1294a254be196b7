import type { ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";

import { Icon } from "./Icon";

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  disabled = false,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon glyph={icon} color={disabled ? "disabled" : "ink"} size={22} />
    </Pressable>
  );
}
