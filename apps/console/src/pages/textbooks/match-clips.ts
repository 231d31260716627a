import type { ManagedItem } from "@english-homework/core";

/** A sound, and the item that it is to be given to. */
export interface Clip {
  file: File;
  /** Empty until one is chosen. */
  itemId: string;
}

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z\d]/g, "");

/**
 * A file named `03 apple.mp3` is apple's. Files with other names are taken in order, but only if
 * there is one for every item.
 */
export function matchClips(files: File[], items: Pick<ManagedItem, "id" | "english">[]): Clip[] {
  const { compare } = new Intl.Collator("en", { numeric: true });
  const free = new Set(items);
  const clips = [...files]
    .sort((a, b) => compare(a.name, b.name))
    .map((file) => {
      const stem = file.name.replace(/\.\w+$/, "");
      const names = [stem, stem.replace(/^[\d\s._-]+/, "")].map(lettersOf);
      const item = [...free].find(({ english }) => names.includes(lettersOf(english)));
      return { file, itemId: item && free.delete(item) ? item.id : "" };
    });
  if (free.size < items.length || files.length !== items.length) return clips;
  return clips.map(({ file }, index) => ({ file, itemId: items[index]?.id ?? "" }));
}
