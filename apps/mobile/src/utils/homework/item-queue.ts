import {
  itemKindOf,
  type ActivityType,
  type MarkableItem,
  type StudentProgress,
} from "@english-homework/core";
import type { HomeworkItems, Item } from "@/types/homework";

export function itemsOf(items: HomeworkItems, activityType: ActivityType): Item[] {
  return itemKindOf(activityType) === "word" ? items.words : items.sentences;
}

export const englishOf = (item: Item) => ("term" in item ? item.term : item.english);
export const translationOf = (item: Item) => ("term" in item ? item.meaning : item.translation);

/** A word or a sentence, as marking takes it. */
export const markableOf = (item: Item): MarkableItem => ({
  blankWordIndexes: [],
  ...item,
  english: englishOf(item),
  translation: translationOf(item),
});

export const withLast = (ids: readonly string[], id: string) => [
  ...ids.filter((other) => other !== id),
  id,
];

/**
 * The items still to do, in the order they are asked. `putOff` lists those that were sent to the
 * back on this phone; a word that was not known on another phone also waits behind the new ones.
 */
export function remainingItemIds(
  itemIds: readonly string[],
  progress: StudentProgress,
  putOff: readonly string[],
): string[] {
  const done = new Set(
    progress.results.filter((result) => result.done).map(({ itemId }) => itemId),
  );
  const seen = progress.results.map(({ itemId }) => itemId);
  const ordered = [...seen, ...putOff]
    .filter((id) => itemIds.includes(id))
    .reduce(withLast, [...itemIds]);
  return ordered.filter((id) => !done.has(id));
}
