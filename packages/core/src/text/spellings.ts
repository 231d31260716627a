import britishSpellings from "american-british-english-translator/data/british_spellings.json" with { type: "json" };
import { firstOfGroups, wordSet } from "./word-set";

/** The list pairs these with another word, or with a spelling that few Americans use. */
const MISPAIRED = wordSet(`buses busing minibuses gases gauge gauged gauges gauging groyne groynes
  philtre philtres pummelled pummelling snowploughs tranquilly`);

const UNLISTED = `okay/ok mom/mum moms/mums mommy/mummy math/maths learned/learnt burned/burnt
  dreamed/dreamt spelled/spelt smelled/smelt spilled/spilt spoiled/spoilt leaned/leant leaped/leapt
  donut/doughnut donuts/doughnuts skillful/skilful skillfully/skilfully willful/wilful
  specialty/speciality specialties/specialities chilies/chillies grayer/greyer judgments/judgements
  acknowledgment/acknowledgement adviser/advisor barbecue/barbeque racket/racquet rackets/racquets
  whiskey/whisky toward/towards afterward/afterwards neighbored/neighboured colorings/colourings
  snowplows/snowploughs mustachioed/moustachioed eon/aeon kimchi/gimchi kimbap/gimbap`;

/**
 * The American spelling is also another word, which the British one is not: `check` is right for
 * `cheque`, but "cheque your answer" is wrong.
 */
const NARROWER_IN_BRITISH = new Map(
  firstOfGroups(`check/cheque checks/cheques story/storey stories/storeys curb/kerb curbs/kerbs
    draft/draught drafts/draughts`),
);

const AMERICAN = new Map(
  [...Object.entries(britishSpellings), ...firstOfGroups(UNLISTED)].filter(
    ([british]) => !MISPAIRED.has(british) && !NARROWER_IN_BRITISH.has(british),
  ),
);

/** One spelling for a lower-case word that has two standard ones. */
export function commonSpelling(word: string): string {
  const stem = word.endsWith("'s") ? word.slice(0, -2) : word;
  return (AMERICAN.get(stem) ?? stem) + word.slice(stem.length);
}

/** A spelling that is right for this word of a model answer, though not the other way round. */
export const broaderSpelling = (key: string): string | undefined => NARROWER_IN_BRITISH.get(key);
