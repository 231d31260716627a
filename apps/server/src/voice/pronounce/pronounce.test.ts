import { describe, expect, test } from "vitest";
import { kokoroPhonemes } from "../natural/kokoro-phonemes";
import { pronounce } from "./pronounce";

const soundsOf = async (utterance) =>
  (await pronounce(utterance)).map(({ phones }) => phones.join(" ").replace(/\d/g, ""));
const sounds = async (text) => (await soundsOf({ text })).join(" ");

/** The sounds, with their stress, of the word that is marked with an asterisk. */
async function marked(text) {
  const word = /\*([\w']+)/.exec(text)[1];
  const spoken = await pronounce({ text: text.replace("*", "") });
  return spoken.find((candidate) => candidate.text === word).phones.join(" ");
}

test.each([
  ["read", "reed"],
  ["Read the poem.", "reed the poem"],
  ["Can you read this?", "can you reed this"],
  ["I read it yesterday.", "I red it yesterday"],
  ["read - read - read", "reed, red, red"],
  ["Close your eyes.", "cloze your eyes"],
  ["use", "ewes"],
  ["Ms. Han is here.", "miz Han is here"],
  ["We climbed Mt. Halla.", "we climbed mount Halla"],
  ["It is £5.", "it is five pounds"],
  ["It is ₩5,000.", "it is five thousand won"],
  ["It is 25°C.", "it is twenty-five degrees Celsius"],
  ["It is 1kg.", "it is one kilogram"],
  ["Tom & Jerry are friends.", "Tom and Jerry are friends"],
  ["I AM a student.", "I am a student"],
  ["HELP US! I AM A BOY.", "help us! I am a boy"],
  ["I live in the US.", "I live in the you ess"],
  ["I have two DVDs.", "I have two dee vee dees"],
  ["be good at ~", "be good at"],
  ["help sb. do sth.", "help somebody do something"],
  ["A: Hello. B: Hi.", "hello. hi"],
  ["It’s a café.", "it's a cafe"],
  ["My neighbours", "my neighbors"],
  ["smartphones", "smart phones"],
])("%s is said as %s", async (text, saidAs) => {
  expect(await sounds(text)).toBe(await sounds(saidAs));
});

describe("a word with two pronunciations", () => {
  test.each([
    ["She *read a book.", "R EH1 D"],
    ["Have you *read it?", "R EH1 D"],
    ["It was *read aloud.", "R EH1 D"],
    ["Did you *read it yesterday?", "R IY1 D"],
    ["I *read books every day.", "R IY1 D"],
    ["She wanted to *read.", "R IY1 D"],
    ["*Excuse me.", "IH0 K S K Y UW1 Z"],
    ["That is no *excuse.", "IH0 K S K Y UW1 S"],
    ["The shops *close at nine.", "K L OW1 Z"],
    ["My house is *close to the park.", "K L OW1 S"],
    ["Come *close.", "K L OW1 S"],
    ["Actors *bow at the end.", "B AW1"],
    ["Where do you *live?", "L IH1 V"],
    ["It is a *live show.", "L AY1 V"],
    ["Mina *lives in Busan.", "L IH1 V Z"],
    ["Cats have nine *lives.", "L AY1 V Z"],
    ["The *wind is strong.", "W IH1 N D"],
    ["*Wind the clock.", "W AY1 N D"],
    ["Please *record your voice.", "R IH0 K AO1 R D"],
    ["He broke the *record.", "R EH1 K ER0 D"],
    ["Don't *tear the paper.", "T EH1 R"],
    ["*Tears ran down her face.", "T IH1 R Z"],
    ["I *used to swim.", "Y UW1 S T"],
    ["It is *used to cut paper.", "Y UW1 Z D"],
    ["I got an *A.", "EY1"],
    ["*A dog barked.", "AH0"],
  ])("goes by its sentence: %s", async (text, phones) => {
    expect(await marked(text)).toBe(phones);
  });

  test.each([
    ["use", "사용하다", "Y UW Z"],
    ["use", "사용, 쓸모", "Y UW S"],
    ["use (n.)", "uso", "Y UW S"],
    ["close", "닫다", "K L OW Z"],
    ["close", "가까운", "K L OW S"],
    ["tear", "눈물", "T IH R"],
    ["tear", "v. rasgar", "T EH R"],
    ["wind", "viento", "W IH N D"],
    ["read", "읽다", "R IY D"],
    ["read", "읽었다", "R EH D"],
    ["lead", "선두", "L IY D"],
  ])("goes by its card: %s, %s", async (text, meaning, said) => {
    expect(await soundsOf({ text, meaning })).toEqual([said]);
  });
});

test.each([
  ["tteokbokki", "T AH K B OW K IY"],
  ["Chuseok", "CH UW S AH K"],
  ["Jiho's", "JH IY HH OW Z"],
  ["Seo-yeon", "S AH Y AH N"],
  ["Jeju-do", "JH EH JH UW D OW"],
  ["hangeul", "HH AA N G UH L"],
])("romanised Korean is a word, not letters: %s", async (text, said) => {
  expect(await sounds(text)).toBe(said);
});

test("a word in no dictionary is sounded out, and one in another script is left out", async () => {
  expect(await sounds("Zentrix 안녕")).toBe("Z EH N T R IH K S");
});

test("the textbook's own way wins, respelt or in phonetics", async () => {
  const text = "I read books.";
  expect(await soundsOf({ text, sayAs: "I red books." })).toEqual(["AY", "R EH D", "B UH K S"]);
  const [{ phones }] = await pronounce({ text: "record", sayAs: "/rɪˈkɔːrd/" });
  expect(phones.join(" ")).toBe("R IH0 K AO1 R D");
});

test("one word of a sentence is said as it is there", async () => {
  expect(await soundsOf({ text: "She read it.", wordIndex: 1 })).toEqual(["R EH D"]);
  expect(await soundsOf({ text: "It is £5.", wordIndex: 2 })).toEqual(["F AY V", "P AW N D Z"]);
  const respelt = { text: "I read it.", sayAs: "I red it.", wordIndex: 1 };
  expect(await soundsOf(respelt)).toEqual(["R EH D"]);
});

test("the natural voice gets stress, weak forms and punctuation in its own symbols", async () => {
  const words = await pronounce({ text: "Is the apple in a bottle, Jane?" });
  expect(kokoroPhonemes(words)).toBe("ɪz ði ˈæpəl ɪn ɐ bˈɑTəl, ʤˈAn?");
});
