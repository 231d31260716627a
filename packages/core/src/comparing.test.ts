import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { shouldBeSpeltOut, markDifferences, readBlankMarks, scoreAnswer } from "./index";

const itemOf = (sentence) => readBlankMarks(sentence);
const verdict = (activityType, sentence, answer, alternatives = []) =>
  scoreAnswer({ ...itemOf(sentence), alternatives }, { activityType, answer });
const marked = (segments) => segments.filter((part) => part.marked).map((part) => part.text);
const FULL_MARKS = { score: 100, correct: true };

/** Each line is a sentence and then answers to it, separated by bars. */
const pairs = (lines) =>
  lines
    .trim()
    .split(/\s*\n\s*/)
    .flatMap((line) => {
      const [sentence, ...answers] = line.split(" | ");
      return answers.map((answer) => [sentence, answer]);
    });

const cases = readFileSync(new URL("cases/answers.tsv", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .slice(1)
  .map((line) => line.split("\t"));

it.each(cases)("%s: %j answered %j scores %s", (activityType, sentence, answer, score, correct) => {
  const result = verdict(activityType, sentence, answer);
  if (score.startsWith("at most")) expect(result.score).toBeLessThanOrEqual(Number(score.slice(8)));
  else expect(result.score).toBe(Number(score));
  expect(result.correct).toBe(correct === "yes");
});

describe("two ways to write the same words", () => {
  it.each(
    pairs(`
    My neighbour's theatre programme is cancelled. | My neighbor's theater program is canceled.
    I realised that Mum practises in pyjamas. | I realized that Mom practices in pajamas.
    She is naïve about piñatas. | She is naive about pinatas.
    Good-bye, my mother-in-law. | Goodbye, my mother in law.
    I met Ji-ho and Seo-yeon. | I met Jiho and Seo yeon.
    Check your email. | Check your e-mail. | Check your e mail.
    J. K. Rowling has a Ph.D. | JK Rowling has a PhD | j.k. rowling has a phd
    I watch TV in the U.S.A. | I watch T.V. in the USA | i watch tv in the U. S. A.
    I have a flat tire. | I have a flat tyre.
    It is US$5. | It is five US dollars. | It is five dollars.
    It is €10. | It is ten euros. | It is ten euro.
    I paid by cheque. | I paid by check.
    I paid by check for a two-story house. | I paid by cheque for a two-storey house.
    It is 10 in. long. | It is ten inches long.
    It's O.K. | It's okay. | it's ok
    Dr. Lee lives on Main St. | Doctor Lee lives on Main Street. | dr lee lives on main st
    Mrs. Park saw Mt. Halla and St. Paul. | Missus Park saw Mount Halla and Saint Paul.
    Ms. Han is No. 1. | Ms Han is number one. | miz han is #1
    Tom & Jerry | Tom and Jerry
    2 + 3 = 5 | two plus three equals five | 2+3=5 | two plus three is five
    5 - 3 = 2 | five minus three equals two
    It is March 21st. | It is March 21. | It is march twenty-first | It is March the 21st. | It is Mar. 21.
    It is on 3 June. | It is on the third of June. | It is on 3rd June. | It is on June 3rd.
    It was Oct. 9, 1446. | It was October ninth, fourteen forty-six.
    I was born in 2005. | I was born in two thousand and five. | I was born in twenty oh five.
    It is 12/25. | It is December twenty-fifth.
    It is 2027-05-05. | It is May fifth twenty twenty-seven.
    I love the 1990s. | I love the nineteen nineties. | I love the 1990's.
    Come at 7:30 p.m. | Come at seven thirty pm | come at 7:30PM | Come at 7.30 p.m. | Come at half past seven p.m.
    Come at 8:05. | Come at eight oh five. | Come at five past eight.
    It is 9 o'clock. | It is 9:00. | It is nine o’clock. | It is 9:00 o'clock.
    It is 6:00 a.m. | It is 6am. | It is six a m
    It is $1. | It is one dollar. | It is a dollar. | It is 1$. | It is $1.00.
    It is £3.20. | It is three pounds twenty. | It is 3 pounds and 20 pence.
    It is $0.99. | It is 99 cents. | It is 99¢.
    It is ₩15,000. | It is fifteen thousand won. | It is 15000 won. | It is 15,000won. | It is ￦15000.
    It cost $2.5 million. | It cost two point five million dollars. | It cost 2.5 million dollars.
    I have a $5 bill. | I have a five-dollar bill.
    It is 1 kg. | It is one kilogram. | It is 1kg. | It is one kilo.
    He is 150cm tall. | He is a hundred and fifty centimetres tall. | He is 150 cm tall. | He is 150㎝ tall.
    It is 6 ft long. | It is six feet long.
    It runs at 60 km/h. | It runs at sixty kilometers per hour. | It runs at 60km/h.
    It is 25°C. | It is twenty-five degrees Celsius. | It is 25 ℃. | It is 25 degrees celsius.
    It is -5°F. | It is minus five degrees Fahrenheit.
    It is 50% off. | It is fifty percent off. | It is 50 per cent off. | It is 50 % off.
    Add 1/2 cup. | Add one half cup. | Add ½ cup.
    Add 1 1/2 cups. | Add one and a half cups. | Add 1½ cups.
    Read pages 3-5. | Read pages three to five.
    Call 010-1234. | Call zero one zero one two three four. | Call oh one oh-1234.
    It is Room 305. | It is room three oh five.
    I am in the 5th grade. | I am in the fifth grade.
    I am a 10-year-old boy. | I am a ten year old boy.
    help sb. do sth. | help somebody do something
    be good at ~ | be good at
    A: How are you? B: Fine. | How are you? Fine. | a: how are you? b: fine
    Mina: Hello. | Hello. | mina: hello
    "Hi," she said. | 'Hi', she said. | “Hi,” she said
    `),
  )("%j is %j", (sentence, answer) => {
    for (const activityType of ["dictation", "composition"]) {
      expect(verdict(activityType, sentence, answer)).toEqual(FULL_MARKS);
    }
  });

  it.each(
    pairs(`
    I have four. | I have for. | I have fourth. | I have 40. | I have 4th.
    Check the story. | Cheque the story. | Check the storey.
    Long walks tire me. | Long walks tyre me.
    It is our hour. | It is or hor.
    I advise you. | I advize you. | I advice you.
    It is filled. | It is filed.
    It is a notebook. | It is a note book.
    We are all ready. | We are already.
    I cannot go. | I can go.
    Ms. Han came. | Miss Han came. | Mrs. Han came.
    Dr. Lee came. | Drive Lee came.
    I sat. | I Saturday.
    It is $5. | It is 5. | It is £5. | It is five pounds. | It is five dollar.
    It is $12.50. | It is 12.50. | It is 1250. | It is £12.50. | It is $12.15.
    It is 7:30. | It is 730. | It is 7:13. | It is 7.
    It is 7 a.m. | It is 7 p.m. | It is 7pm. | It is 7.
    It is May 5. | It is May 15. | It is May sixth. | It is March 5.
    It is the 1st. | It is the 1th. | It is the 1.
    It is 3 km. | It is 3 m. | It is 3 kg. | It is three kilometer.
    It is 25°C. | It is 25°F. | It is -25°C. | It is 25.
    It is 1.5. | It is 15.
    It is 120. | It is 1 2.
    Put 3 in it. | Put 3 inches it.
    Tom & Jerry | Tom Jerry
    Remember: Be kind. | Be kind.
    `),
  )("%j is not %j", (sentence, answer) => {
    for (const activityType of ["dictation", "composition"]) {
      expect(verdict(activityType, sentence, answer).score).toBeLessThan(100);
    }
  });
});

describe("contractions", () => {
  it.each(
    pairs(`
    She is happy. | She's happy.
    She isn't here. | She's not here. | She is not here.
    We are not late. | We aren't late. | We're not late.
    He has gone home. | He's gone home.
    She has never been there. | She's never been there.
    I cannot swim. | I can't swim.
    I won't go. | I will not go. | I'll not go.
    I would like tea. | I'd like tea.
    You had better go. | You'd better go.
    They have finished. | They've finished.
    Let's go. | Let us go.
    My name is Tom. | My name's Tom.
    Tom is happy. | Tom's happy.
    What is your name? | What's your name?
    There is a cat. | There's a cat.
    No, I am not. | No, I'm not.
    No, I do not. | No, I don't.
    Don't you like it? | Do you not like it?
    Do not run. | Don't run.
    It is called a gimbap. | It's called a gimbap.
    I am 13. | I'm thirteen.
    The weather is nice today. | The weather's nice today.
    Isn't Tom here? | Is Tom not here?
    `).flatMap(([a, b]) => [
      [a, b],
      [b, a],
    ]),
  )("%j is %j, in composition only", (sentence, answer) => {
    expect(verdict("composition", sentence, answer)).toEqual(FULL_MARKS);
    expect(verdict("dictation", sentence, answer).score).toBeLessThan(100);
  });

  it.each(
    pairs(`
    Yes, I am. | Yes, I'm.
    Yes, it is. | Yes, it's.
    Yes, we will. | Yes, we'll.
    I know who he is. | I know who he's.
    She's a doctor. | She has a doctor.
    It's raining. | It has raining. | Its raining.
    He's tired. | He has tired.
    He's been there. | He is been there.
    I have a dog. | I've a dog.
    He has to go. | He's to go.
    I had a dog. | I'd a dog.
    I'd like tea. | I had like tea.
    Tom's book is red. | Tom is book is red.
    It is my sister's painting. | It is my sister is painting.
    This is mine. | This's mine.
    Don't you like it? | Do not you like it?
    I am not late. | I amn't late.
    You are kind, and I am too. | You are kind, and I'm too.
    I know where it is now. | I know where it's now.
    Please let us know. | Please let's know.
    I won't go. | I willn't go.
    He was here. | He's here.
    I do not know. | I dont know.
    `),
  )("%j is not %j", (sentence, answer) => {
    expect(verdict("composition", sentence, answer).correct).toBe(false);
  });
});

describe("added words", () => {
  it("give nothing for pasting the whole unit", () => {
    const unit = "I like cats. He goes to school by bus. We met at the park.";
    expect(verdict("dictation", "I like cats.", unit).score).toBe(0);
  });

  it("cost nothing in speaking, where sound-alikes are the same", () => {
    const heard = "um were we're buying three ripe pairs for five hundred one";
    expect(verdict("speaking", "We're buying 3 ripe pears for 500 won.", heard)).toEqual(
      FULL_MARKS,
    );
    expect(verdict("speaking", "I run every day.", "I run everyday")).toEqual(FULL_MARKS);
  });
});

describe("blanks", () => {
  it.each(
    pairs(`
    It is May [5]. | fifth | 5th | five
    It is 3 [km] away. | kilometres | KM
    [Mr.] Kim is here. | mister | Mr. | mr
    Come at 7 [a.m.] | am | a.m.
    It is [$5]. | five dollars | "$5."
    It is $[5]. | 5 | $5 | five
    It is [50%] off. | 50% | fifty percent
    It is my [parents]' car. | parents | parents'
    It is my [parents'] car. | Parents’.
    It is a [well-known] song. | well known | wellknown
    I [cannot] swim. | can not
    `),
  )("%j takes %j", (sentence, answer) => {
    expect(verdict("fillBlank", sentence, answer)).toEqual(FULL_MARKS);
  });

  it.each(
    pairs(`
    It is [$5]. | 5 | £5
    It is [50%] off. | 50
    It is [-5] today. | 5
    I [like] tea. | like tea | like love | ?
    [It's] late. | its | it is
    It is my [parents'] car. | parent's
    `),
  )("%j refuses %j", (sentence, answer) => {
    expect(verdict("fillBlank", sentence, answer)).toEqual({ score: 0, correct: false });
  });

  it("asks for letters only where a number is spelt out", () => {
    const sentence = itemOf("[Two] [cats] ate [13] fish on the [twenty-first].");
    const asks = (answer) => shouldBeSpeltOut(sentence, { activityType: "fillBlank", answer });
    expect(["2", "two\ncats\n13\n21st", "two\n2\n13\n"].map(asks)).toEqual([true, true, false]);
  });
});

describe("alternatives", () => {
  const alternatives = ["I really enjoy green tea."];

  it("are model answers, and the closest gives the score", () => {
    const score = (answer) => verdict("composition", "I like tea.", answer, alternatives);
    expect(score("i really enjoy green tea")).toEqual(FULL_MARKS);
    expect(score("I really enjoy tea.")).toEqual({ score: 80, correct: false });
    expect(score("I like tea.")).toEqual(FULL_MARKS);
  });

  it("are whole answers in fill-blank", () => {
    expect(verdict("fillBlank", "I [like] [tea].", "Love\ntea", ["love\ntea"])).toEqual(FULL_MARKS);
    expect(verdict("fillBlank", "I [like] [tea].", "love\ntee", ["love\ntea"]).score).toBe(0);
  });
});

describe("feedback", () => {
  const differences = (activityType, sentence, answer) => {
    const { model, written, onlyPunctuation } = markDifferences(itemOf(sentence), {
      activityType,
      answer,
    });
    return [marked(model), marked(written), onlyPunctuation];
  };

  it("marks the missed word, the added word and the missing comma", () => {
    expect(differences("dictation", "I like big cats.", "I like cats")).toEqual([
      ["big"],
      [],
      false,
    ]);
    expect(differences("dictation", "I like cats.", "I don't like cats")).toEqual([
      [],
      ["don't"],
      false,
    ]);
    expect(differences("composition", "Yes, I do.", "yes i do")).toEqual([["Yes,"], ["yes"], true]);
    expect(differences("composition", "My parents' car.", "my parents car")[0]).toEqual([
      "parents'",
    ]);
  });
});
