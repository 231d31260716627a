const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const PRINTABLE_ASCII_ONLY = /^[ -_a-~]*$/;

/** These go before NFKC, which would turn ´ into a space and an accent, º into o and 1½ into 11/2. */
const LOOKALIKES: [RegExp, string][] = [
  [/[‘’‚‛ʼʻʹˈˊˋ′´`｀＇ꞌ]/g, "'"],
  [/[“”„‟″«»「」『』〝〞]/g, '"'],
  [/[º˚]/g, "°"],
  [/[。｡]/g, "."],
  [/[、､]/g, ","],
  [/[∼〜]/g, "~"],
  [/[—―]/g, " - "],
  [/[\p{Pd}−]/gu, "-"],
  [/[¼-¾⅐-⅞]/g, " $&"],
];

export const isPlainText = (text: string): boolean => PRINTABLE_ASCII_ONLY.test(text);

/** Gives text that looks the same the same characters. */
export function foldLookalikes(text: string): string {
  if (isPlainText(text)) return text;
  return LOOKALIKES.reduce((folded, [marks, plain]) => folded.replace(marks, plain), text)
    .replace(INVISIBLE, "")
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .normalize("NFC")
    .replaceAll("⁄", "/");
}

export function normalise(text: string): string {
  const spaced = foldLookalikes(text).toLowerCase().replace(/\s+/g, " ");
  let end = spaced.length;
  while (end > 0 && ".!? ".includes(spaced.charAt(end - 1))) end--;
  return spaced.slice(0, end).trim();
}
