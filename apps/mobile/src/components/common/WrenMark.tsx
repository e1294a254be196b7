import type { ReactElement } from "react";

import Svg, { Path, Rect } from "react-native-svg";

import { PALETTES } from "../../theme/palette";

// The paths of assets/wren.svg.
const BODY =
  "M97 34L84.5 40.5C85.5 43.5 86 47 86 50C86 68 72 82 53 82C37 82 26.6 69 21.9 52.2C20 45.4 16.8 41.3 12.8 37.4C14.3 28.4 13.7 19 12.5 9.9L20.7 32.2A2.8 2.8 0 1 0 22.2 31.7L14 9.3C19 17.1 24.6 24.6 31.6 30.6C31 35.6 31.3 39.2 32.3 42C33.5 45.5 38 45.6 41.5 43C49 37.4 53 24 68 24C74.5 24 79.5 27.5 82.2 33.8Z";
const EYE = "M69.8 36a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0 -5.4 0Z";
const WING =
  "M35 58C43 58 48 54 53 50.5C59 46.5 67 50 67 57.5C67 71 44 74 35 58Z";
const PERCH = "M48 80L50 92M59 80L61 92M38 92H73";

// Like the app's icon, the mark keeps its colors in dark mode.
const { accentBright, ink } = PALETTES.light;

export function WrenMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-9 -12 124 124" aria-hidden>
      <Rect
        x={-9}
        y={-12}
        width={124}
        height={124}
        rx={28}
        fill={accentBright}
      />
      <Path d={BODY + EYE + WING} fill={ink} fillRule="evenodd" />
      <Path
        d={PERCH}
        fill="none"
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
