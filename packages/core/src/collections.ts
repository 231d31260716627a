export type Group<Item> = [first: Item, ...others: Item[]];

/** `Map.groupBy`, which Node 20 and Hermes lack. Groups keep the order of their first items. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** Orders days, instants and ids, which need no locale. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
