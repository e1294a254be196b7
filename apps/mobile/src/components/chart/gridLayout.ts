import { useWindowDimensions } from "react-native";

const COLUMNS = 5;
const GUTTER = 16;

/** A cell is drawn this far inside its column, whose whole width takes the touch. */
export const CELL_INSET = 3;
export const GRID_PADDING = GUTTER - CELL_INSET;

export function useColumnWidth(): number {
  return (useWindowDimensions().width - 2 * GRID_PADDING) / COLUMNS;
}

/** The index of the column under a touch. The gutters belong to Monday and Friday. */
export function columnAt(x: number, columnWidth: number): number {
  const column = Math.floor((x - GRID_PADDING) / columnWidth);
  return Math.min(Math.max(column, 0), COLUMNS - 1);
}
