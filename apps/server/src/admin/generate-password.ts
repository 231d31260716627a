import { randomInt } from "node:crypto";
import type { AccountRole } from "@english-homework/core";

const WORDS = `ant apple arm bag bat bear bee bell bike bird blue boat book box bus cake camp cap
  car cat chair city clock cloud coat corn cow crab cup day deer desk dog doll
  door drum duck egg farm fish five flag fox frog fun game gift goat gold green
  hand happy hat hill home horse house ice jam jet juice jump key king kite lake
  lamp leaf lemon lion map melon milk moon mouse music nest nine note ocean open
  owl panda paper park piano pink pizza play pond queen rain red rice ring river
  road robot rock rose run sand sea seven ship sing sky smile snow song soup star
  sun swim table taxi tea ten tent tiger toy train tree van water wind wolf zebra
  zoo`.split(/\s+/);

// Without 0 and 1, which look like letters on paper.
const DIGITS = [..."23456789"];

/** Staff's accounts open other people's work, so they get more words. */
const WORD_COUNT: Record<AccountRole, number> = { student: 2, teacher: 4, admin: 4 };

function pick(choices: string[], count: number): string {
  return Array.from({ length: count }, () => choices[randomInt(choices.length)]).join("");
}

/** First English words and three digits, as `tigermoon482`: no capitals, no symbols. */
export function generatePassword(role: AccountRole): string {
  return pick(WORDS, WORD_COUNT[role]) + pick(DIGITS, 3);
}
