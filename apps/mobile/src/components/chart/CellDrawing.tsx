import { memo, type ReactNode } from "react";

import type { MarkValue } from "@jotwren/domain/chart/dayRecords";
import type { WeekCell } from "@jotwren/domain/chart/week";
import type { Day } from "@jotwren/domain/days";
import type { SyncState } from "@jotwren/sync/logbookTypes";
import Animated from "react-native-reanimated";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import type { ColorName } from "../../theme/palette";
import { usePalette } from "../../theme/usePalette";
import { usePopOnChange } from "./usePopOnChange";

const HEIGHT = 50;

type CellShape = MarkValue | "blank" | "blankToday" | "away" | "off";

/** A sign is a path drawn from the middle of the cell. */
type Look = {
  fill: ColorName;
  border: ColorName;
  dashes?: string;
  sign?: { path: string; color: ColorName };
};

const LOOKS: Record<CellShape, Look> = {
  met: {
    fill: "met",
    border: "met",
    sign: { path: "m-9 0.5 l6 6 l12 -13", color: "onMet" },
  },
  notMet: {
    fill: "notMetSoft",
    border: "notMet",
    sign: { path: "m-6 -6 l12 12 m0 -12 l-12 12", color: "notMet" },
  },
  blank: { fill: "surface", border: "outline" },
  blankToday: { fill: "surface", border: "ink" },
  away: {
    fill: "sunken",
    border: "sunken",
    sign: { path: "m-6 0 h12", color: "muted" },
  },
  off: { fill: "surface", border: "disabled", dashes: "4 4" },
};

export function shapeOf(cell: WeekCell, today: Day): CellShape {
  if (cell.away) return "away";
  if (cell.value) return cell.value;
  if (cell.off) return "off";
  return cell.date === today ? "blankToday" : "blank";
}

type Props = { shape: CellShape; syncState: SyncState; width: number };

export const CellDrawing = memo(function CellDrawing({
  shape,
  syncState,
  width,
}: Props): ReactNode {
  const palette = usePalette();
  const pop = usePopOnChange(shape);
  const { fill, border, dashes, sign } = LOOKS[shape];
  const corner = { cx: width - 11, cy: 11 };

  return (
    <Animated.View pointerEvents="none" style={pop}>
      <Svg width={width} height={HEIGHT}>
        <Rect
          // iOS keeps drawing dashes that have been taken away.
          key={dashes}
          x={1}
          y={1}
          width={width - 2}
          height={HEIGHT - 2}
          rx={12}
          fill={palette[fill]}
          stroke={palette[border]}
          strokeWidth={dashes ? 0.75 : 1.5}
          strokeDasharray={dashes}
        />
        {sign && (
          <Path
            d={`M${width / 2} ${HEIGHT / 2} ${sign.path}`}
            fill="none"
            stroke={palette[sign.color]}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {syncState === "queued" && (
          <Circle
            {...corner}
            r={4.5}
            fill={palette.accentBright}
            stroke={palette.surface}
            strokeWidth={1.5}
          />
        )}
        {syncState === "failed" && (
          <>
            <Circle
              {...corner}
              r={8}
              fill={palette.danger}
              stroke={palette.surface}
              strokeWidth={1.5}
            />
            <Path
              d={`M${corner.cx} ${corner.cy} m0 -3.5 v3.5 m0 3.4 v0.1`}
              stroke={palette.surface}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </>
        )}
      </Svg>
    </Animated.View>
  );
});
