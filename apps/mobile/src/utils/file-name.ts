const MOST_NAME_CHARACTERS = 60;

/** Keeps only the characters that every file system and file address takes. */
export function fileNameOf(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words.join("-")].slice(0, MOST_NAME_CHARACTERS).join("")}.${extension}`;
}
