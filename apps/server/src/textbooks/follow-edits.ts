import { isSameValue, sentenceOf, type ItemEdit, type ItemText } from "./item-text";

/** Makes an edit's changes in another copy of the item, wherever that still has the old text. */
export function withEdit<Text extends ItemText>(
  text: Text,
  { before, after }: Pick<ItemEdit, "before" | "after">,
): Text {
  const isStale = (field: keyof ItemText) =>
    isSameValue(text[field], before[field]) && !isSameValue(before[field], after[field]);
  const hasStaleBlanks =
    isSameValue(sentenceOf(text), sentenceOf(before)) ||
    (text.english === after.english && isStale("blankWordIndexes"));
  return {
    ...text,
    ...((isStale("english") || hasStaleBlanks) && sentenceOf(after)),
    ...(isStale("translation") && { translation: after.translation }),
    ...(isStale("alternatives") && { alternatives: after.alternatives }),
  };
}

/**
 * A file's rows for one unit and kind, with the edits made since it was written, so that importing
 * it again brings no typo back. `stored` is the unit's items of that kind.
 */
export function followEdits<Row extends ItemText>(
  rows: Row[],
  edits: ItemEdit[],
  stored: (ItemText & { id: string; origin: string })[],
): Row[] {
  return edits.reduce((rows, edit) => {
    const { before, after } = edit;
    const hasEnglish = (text: ItemText) => [before.english, after.english].includes(text.english);
    const hasTranslation = (text: ItemText) =>
      [before.translation, after.translation].includes(text.translation);
    const editedOrigin = stored.find(({ id }) => id === edit.itemId)?.origin;
    const isAnotherItem = (row: Row) =>
      stored.some(
        ({ origin, english, translation }) =>
          origin !== editedOrigin && english === row.english && translation === row.translation,
      );
    // Two rows may share their English, as a word with two meanings does.
    const candidates = rows.filter((row) => hasEnglish(row) && !isAnotherItem(row));
    const edited = candidates.length === 1 ? candidates : candidates.filter(hasTranslation);
    return rows.map((row) => (edited.includes(row) ? withEdit(row, edit) : row));
  }, rows);
}
