import type { ReactNode } from "react";

import { Pressable, type PressableProps } from "react-native";

export const HOLD_MS = 400;

type Props = PressableProps & {
  label: string;
  /** What holding does. Screen readers offer it as an action under this name. */
  holdLabel: string;
  onHold(): void;
};

/** A button that can also be held. One touch is a tap or a hold, never both, and a scroll is neither. */
export function HoldablePressable({
  label,
  holdLabel,
  onHold,
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={HOLD_MS}
      onLongPress={() => onHold()}
      accessibilityActions={[{ name: "longpress", label: holdLabel }]}
      onAccessibilityAction={() => onHold()}
      {...props}
    />
  );
}
