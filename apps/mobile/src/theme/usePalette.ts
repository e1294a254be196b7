import { useColorScheme } from "react-native";

import { PALETTES, type Palette } from "./palette";

/** For what takes no className: SVG, icons, switches and navigation. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
