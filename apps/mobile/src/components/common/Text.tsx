import type { ReactNode } from "react";

import { Text as NativeText, type TextProps } from "react-native";

import type { ColorName } from "../../theme/palette";
import { usePalette } from "../../theme/usePalette";

const VARIANTS = {
  display: "text-[32px] font-bold leading-[38px]",
  title: "text-xl font-bold",
  heading: "text-[17px] font-semibold leading-[22px]",
  strong: "text-base font-semibold leading-[22px]",
  body: "text-base leading-[22px]",
  label: "text-sm font-semibold leading-[18px]",
  caption: "text-sm leading-[18px]",
  tiny: "text-xs font-medium",
};

/** How far text may grow with the system's size in a slot that cannot, such as a fifth of a row. */
export const SLOT_TEXT_SCALE = 1.3;

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: ColorName };

export function Text({
  variant = "body",
  color = "ink",
  className = "",
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={{ color: palette[color] }}
      {...props}
    />
  );
}
