/** About how many rows one step writes. */
export const STEP_ROWS = 250;

/** Fills one step after another, in order. An item is never split between two. */
export function pack<Item>(items: Item[], rowsOf: (item: Item, previous?: Item) => number) {
  const steps: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const step = steps.at(-1) ?? [];
    room -= rowsOf(item, step.at(-1));
    if (step.length > 0 && room >= 0) {
      step.push(item);
    } else {
      steps.push([item]);
      room = STEP_ROWS - rowsOf(item);
    }
  }
  return steps;
}
