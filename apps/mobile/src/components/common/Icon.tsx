import type { ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";

import type { ColorName } from "../../theme/palette";
import { usePalette } from "../../theme/usePalette";

type Props = { glyph: LucideIcon; color?: ColorName; size?: number };

export function Icon({
  glyph: Glyph,
  color = "ink",
  size = 20,
}: Props): ReactNode {
  return <Glyph color={usePalette()[color]} size={size} aria-hidden />;
}
