const TILE_WIDTH = 82;
const AVATAR_BLOCK_HEIGHT = 64;
const NAME_HEIGHT = 36;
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
  const tileWidth = Math.round(TILE_WIDTH * scale);
  const tileHeight = Math.round(AVATAR_BLOCK_HEIGHT + NAME_HEIGHT * scale);
  const columnsInView = Math.max(1, Math.floor(window.width / tileWidth));
  const rowsNeeded = Math.ceil(classSize / columnsInView);
  const rowsThatFit = Math.floor(
    (window.height * SHARE_OF_SCREEN) / tileHeight,
  );
  return {
    rows: Math.max(1, Math.min(rowsNeeded, rowsThatFit)),
    tileWidth,
    tileHeight,
  };
}

export function intoColumns<Item>(items: Item[], rows: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / rows) }, (_, column) =>
    items.slice(column * rows, (column + 1) * rows),
  );
}
