const NARROWEST_TILE = 80;
const AVATAR_BLOCK_HEIGHT = 64;
const NAME_HEIGHT = 36;
// Part of the next column shows, so that the belt can be seen to scroll.
const PEEK = 0.4;
// The rest is for the bars above the belt and the first charts below it.
const SHARE_OF_SCREEN = 0.54;

export type BeltLayout = {
  rows: number;
  tileWidth: number;
  tileHeight: number;
};
type Window = { width: number; height: number; fontScale: number };

/** As many rows as it takes to show the whole class, and no more than the screen has room for. */
export function layOutBelt(classSize: number, window: Window): BeltLayout {
  const scale = Math.max(1, window.fontScale);
  const tileHeight = Math.round(AVATAR_BLOCK_HEIGHT + NAME_HEIGHT * scale);
  const wholeColumns = wholeCount(
    window.width / (NARROWEST_TILE * scale) - PEEK,
  );
  const rowsThatFit = wholeCount(
    (window.height * SHARE_OF_SCREEN) / tileHeight,
  );
  const rowsNeeded = Math.ceil(classSize / wholeColumns);
  const columnsInView =
    rowsNeeded > rowsThatFit ? wholeColumns + PEEK : wholeColumns;
  return {
    rows: Math.min(rowsNeeded, rowsThatFit),
    tileWidth: Math.floor(window.width / columnsInView),
    tileHeight,
  };
}

function wholeCount(room: number): number {
  return Math.max(1, Math.floor(room));
}

export function intoColumns<Item>(items: Item[], rows: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / rows) }, (_, column) =>
    items.slice(column * rows, (column + 1) * rows),
  );
}
