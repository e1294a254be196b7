import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { useColorScheme } from "react-native";

import { usePalette } from "./usePalette";

export function useNavigationTheme(): Theme {
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const palette = usePalette();
  return {
    ...base,
    colors: {
      primary: palette.accent,
      background: palette.canvas,
      card: palette.canvas,
      text: palette.ink,
      border: palette.line,
      notification: palette.accent,
    },
  };
}
