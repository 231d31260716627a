import { isCapitalised, isDeterminer, placeOf, type Phrase, type Place } from "./saying/place";
import { firstOfGroups, wordSet } from "./word-set";

const IRREGULAR_NEGATIVES = new Map(firstOfGroups("can/ca will/wo shall/sha"));
const AUXILIARIES = wordSet(`is are was were do does did have has had can could will would shall
  should must might need`);
const SUBJECTS = wordSet("i you he she it we they there");
/** An 's on one of these is a verb, never a possessive. */
const NEVER_POSSESSIVE = wordSet("he she it that there here what where when who why how name");
const ADVERBS = wordSet(`not never ever always already just also still really only often recently
  finally almost all both probably certainly actually usually sometimes once`);
/** Participles that are also the plain verb. */
const UNCHANGED = wordSet("become come cost cut hit hurt let put quit read run set shut spread");
const PARTICIPLES = wordSet(`beaten been begun bent bitten blown broken brought built burnt bought
  caught chosen dealt done drawn driven drunk dug eaten fallen fed felt flown forgiven forgotten fought
  found frozen given gone got gotten grown had heard held hidden hung kept known laid led left lent lit
  lost made meant met paid ridden risen rung said sat seen sent shaken shone shot shown slept sold
  spent spoken stolen stood struck stuck sung sunk swept swum taken taught thought thrown told torn
  understood woken won worn written`);
/** They end like participles, and nearly always follow "is". */
const ADJECTIVES = wordSet(`amazed annoyed bored called confused crowded disappointed embarrassed
  excited frightened interested married named pleased scared supposed surprised tired worried`);
const PLAIN_VERBS_IN_ED = wordSet("need feed bleed speed succeed proceed bed red");
const OBJECT_OPENERS = wordSet("a an the my your his her its our their me him us them it some");
/** No possessive comes before these. */
const AFTER_A_VERB =
  wordSet(`a an the my your his her our their not never always also so too in on at
  from under with here there been got going`);
const PREDICATES =
  wordSet(`very really happy sad angry hungry thirsty sick tall short big small nice
  good great fine kind busy late ready hot cold warm sunny cute beautiful delicious right wrong today
  now outside`);

const isParticiple = (key: string) =>
  PARTICIPLES.has(key) || UNCHANGED.has(key) || (key.endsWith("ed") && !PLAIN_VERBS_IN_ED.has(key));

/** The keys after a word, up to the next punctuation. */
function restOfClause({ words, index }: Place): string[] {
  const keys = [];
  for (const { key, gapBefore } of words.slice(index + 1, index + 9)) {
    if (!/^(-|\s+["'(]?)$/.test(gapBefore)) break;
    keys.push(key);
  }
  return keys;
}

/** A verb with nothing of its own after it can't be shortened: "Yes, I am", "where it is now". */
function isStressed({ previous }: Place, rest: string[]): boolean {
  const asides = /^(wh|how$)/.test(previous) ? /^(too|now|today)$/ : /^too$/;
  return rest.every((key) => asides.test(key));
}

function mayBePossessive(place: Place, host: string, rest: string[]): boolean {
  const [next = ""] = rest;
  if (NEVER_POSSESSIVE.has(host) || AFTER_A_VERB.has(next)) return false;
  const opensClause =
    !place.previous ||
    (isDeterminer(place.previous) && !placeOf(place.words, place.index - 1)?.previous);
  if (!opensClause) return true;
  const endsClause = rest.every((key) => PREDICATES.has(key) || ADJECTIVES.has(key));
  return !endsClause && !(next.endsWith("ing") && !rest.some((key) => AUXILIARIES.has(key)));
}

/**
 * The verbs that an ending stands for here. A student's contraction may stand for whatever English
 * allows, since the model answer says which was meant. The model's own has only its likely sense.
 */
function verbsFor(place: Place, host: string, ending: string, isModel: boolean): string[] {
  const rest = restOfClause(place);
  if (isStressed(place, rest) && !AUXILIARIES.has(host)) return [];
  const isQuestion = /^(wh|how)/.test(host);
  const [verb = "", after = ""] = rest.filter(
    (key, at) => !ADVERBS.has(key) && !(isQuestion && at === 0 && SUBJECTS.has(key)),
  );
  const isPerfect = isParticiple(verb);
  switch (ending) {
    case "m":
      return host === "i" ? ["am"] : [];
    case "re":
      return ["are"];
    case "ll":
      return /^(i|we)$/.test(host) ? ["will", "shall"] : ["will"];
    case "ve":
      return isModel || isPerfect || AUXILIARIES.has(host) ? ["have"] : [];
    case "d":
      if (!isPerfect && verb !== "better") return ["would"];
      return UNCHANGED.has(verb) ? ["had", "would"] : ["had"];
    case "s": {
      if (/[sxz]$|[cs]h$/.test(host) || (isModel && mayBePossessive(place, host, rest))) return [];
      if (!isPerfect) return ["is"];
      if (!isModel) return ["is", "has"];
      if (ADJECTIVES.has(verb) || /^(by|of|from)$/.test(after))
        return verb === "been" ? ["has"] : ["is"];
      return /^(been|got|had)$/.test(verb) || OBJECT_OPENERS.has(after) ? ["has"] : ["is", "has"];
    }
    default:
      return [];
  }
}

function negative(stem: string, { words, index, previous, next }: Place): Phrase[] {
  const verb = IRREGULAR_NEGATIVES.get(stem) ?? stem;
  if (!AUXILIARIES.has(verb) || /^(can|will|shall)$/.test(stem)) return [];
  // "Don't you see?" is "Do you not see?", never "Do not you see?"
  const isInverted =
    (SUBJECTS.has(next) || (next !== "" && isCapitalised(words[index + 1]))) &&
    /^(why|but|and|so|)$/.test(previous);
  if (!isInverted) return [{ length: 1, ways: [`${verb} not`] }];
  return [{ length: 2, ways: [`${next === "i" && verb === "are" ? "am" : verb} ${next} not`] }];
}

/** The long forms of a contraction, where English allows one for the other. */
export function longForms(place: Place, isModel: boolean): Phrase[] {
  const [, host, ending] = /^([a-z]+)'([a-z]+)$/.exec(place.word.key) ?? [];
  if (!host || !ending) return [];
  if (ending === "t") return host.endsWith("n") ? negative(host.slice(0, -1), place) : [];
  // "Please let us know" asks for leave, which "let's" never does.
  if (host === "let")
    return ending === "s" && place.previous !== "please" ? [{ length: 1, ways: ["let us"] }] : [];
  const ways = verbsFor(place, host, ending, isModel).map((verb) => `${host} ${verb}`);
  // "she's not" meets "she isn't" only as a whole.
  const negated =
    place.next === "not" ? [{ length: 2, ways: ways.map((way) => `${way} not`) }] : [];
  return [{ length: 1, ways }, ...negated];
}
