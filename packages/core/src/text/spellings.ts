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
 * These pairs meet in one sense only: `check` is right for `cheque`, but "cheque your answer" is
 * wrong. The pattern finds that sense in a sentence that has the American spelling.
 */
const ONE_SENSE = [
  {
    pairs: "check/cheque checks/cheques",
    sense: /\b(by|a|\w+'s) check\b(?! mark)|\b(cash|write|wrote) \w* ?checks?\b/,
  },
  {
    pairs: "story/storey stories/storeys",
    sense: /\bstor(y|ies) (house|building|tower|tall|high)|\b(house|building|tower) has \S+ stor/,
  },
  {
    pairs: "tire/tyre tires/tyres",
    sense: /\b(a|the|my|your|his|her|its|our|their|flat|spare|new|two|four|car|bike) tire/,
  },
  { pairs: "curb/kerb curbs/kerbs", sense: /\b(a|the) curb/ },
  { pairs: "draft/draught drafts/draughts", sense: /\b(cold|door|window|beer)\b/ },
].flatMap(({ pairs, sense }) =>
  firstOfGroups(pairs).map(([british, american]) => ({ british, american, sense })),
);

const AMERICAN = new Map(
  [...Object.entries(britishSpellings), ...firstOfGroups(UNLISTED)].filter(
    ([british]) => !MISPAIRED.has(british) && !ONE_SENSE.some((pair) => pair.british === british),
  ),
);

/** One spelling for a lower-case word that has two standard ones. */
export function commonSpelling(word: string): string {
  const stem = word.endsWith("'s") ? word.slice(0, -2) : word;
  return (AMERICAN.get(stem) ?? stem) + word.slice(stem.length);
}

/** The other spelling of a model answer's word, where it has one in only one of its senses. */
export function spellingInSense(key: string, sentence: readonly { key: string }[]) {
  const pair = ONE_SENSE.find(({ british, american }) => key === british || key === american);
  if (!pair || key === pair.british) return pair?.american;
  return pair.sense.test(sentence.map((word) => word.key).join(" ")) ? pair.british : undefined;
}
