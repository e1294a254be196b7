import path from "node:path";

import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { PALETTES, type Palette } from "./src/theme/palette";

function asVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  );
}

export default {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": asVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": {
          ":root": asVariables(PALETTES.dark),
        },
      }),
    ),
  ],
} satisfies Config;
