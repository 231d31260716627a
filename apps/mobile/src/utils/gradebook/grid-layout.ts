/** Rows and columns drawn beyond each edge, so that scrolling seldom shows a gap. */
const SPARE = 3;
const WIDE_SCREEN = 768;

export type GridSizes = ReturnType<typeof gridSizes>;

/** In pixels. Every cell has a fixed size, so that what is in sight is known without measuring. */
export function gridSizes(screenWidth: number, textScale: number) {
  const isWide = screenWidth >= WIDE_SCREEN;
  const scaled = (size: number) => Math.round(size * Math.max(1, textScale));
  const figure = scaled(isWide ? 76 : 55);
  return {
    name: Math.min(scaled(isWide ? 176 : 94), Math.round(screenWidth * 0.4)),
    figure,
    /** Completion, on time and average. */
    figures: 3 * figure,
    cell: scaled(isWide ? 96 : 78),
    heading: scaled(64),
    row: scaled(52),
  };
}

export interface Placed<Item> {
  item: Item;
  index: number;
  /** A key that passes from the item leaving to the one arriving: redrawing costs less than making. */
  slot: number;
}

/** The items to draw while `count` of them, from the one at `first`, are in sight. */
export function shownPart<Item>(items: Item[], first: number, count: number): Placed<Item>[] {
  const start = Math.max(0, first - SPARE);
  const slots = Math.ceil(count) + 2 * SPARE;
  return items
    .slice(start, start + slots)
    .map((item, offset) => ({ item, index: start + offset, slot: (start + offset) % slots }));
}
