/** Sounds in ARPAbet, as the dictionary writes them: `["R", "IY1", "D"]`. A vowel ends in its stress. */
export type Phones = string[];

export const phonesIn = (written: string): Phones => written.split(" ").filter(Boolean);

export const isVowel = (phone = "") => /\d$/.test(phone);

/** A table from lines such as `read: R IY1 D`, or such entries with commas between. */
export function phoneTable(entries: string): ReadonlyMap<string, Phones> {
  return new Map(
    entries.split(/[,\n]/).map((entry) => {
      const [name = "", phones = ""] = entry.split(":");
      return [name.trim(), phonesIn(phones)];
    }),
  );
}

/** Matches any of a table's names, the longest first. */
export const anyOf = (table: ReadonlyMap<string, unknown>): string =>
  [...table.keys()].sort((a, b) => b.length - a.length).join("|");
