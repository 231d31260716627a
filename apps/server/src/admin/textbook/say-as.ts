import { IN_SLASHES, ipaPhones } from "../../voice/pronounce/ipa";

/** What is wrong with a way to say an item, if anything is. */
export function sayAsFault(sayAs: string) {
  if (![...sayAs.matchAll(IN_SLASHES)].every(([, ipa = ""]) => ipaPhones(ipa))) {
    return "bad_phonetics";
  }
  const isForeign = /(?![a-z])\p{L}/iu.test(sayAs.replace(IN_SLASHES, "").normalize("NFD"));
  return isForeign ? "foreign_say_as" : undefined;
}
