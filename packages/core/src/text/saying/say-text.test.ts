import { expect, it } from "vitest";
import { sayText, spokenText } from "./say-text";

it.each([
  ["Ms. Han is here.", "miz Han is here."],
  ["We climbed Mt. Halla.", "We climbed mount Halla."],
  ["Dr. Lee lives on Oak Dr. near St. Paul.", "doctor Lee lives on Oak drive near saint Paul."],
  ["It is £5.", "It is five pounds."],
  ["It is ₩5,000.", "It is five thousand won."],
  ["It is $12.50.", "It is twelve dollars and fifty cents."],
  ["I have a $5 bill.", "I have a five dollar bill."],
  ["It cost $3 million.", "It cost three million dollars."],
  ["It is US$5, or A$8 million.", "It is five U S dollars, or eight million Australian dollars."],
  ["He is 5'6\" tall.", 'He is five foot six" tall.'],
  ["Mix 1/2.5 at 3/4:30.", "Mix one two point five at three four thirty."],
  ["It is 25°C.", "It is twenty-five degrees Celsius."],
  ["It is -3 °C.", "It is minus three degrees Celsius."],
  ["It is 1kg, not 21 kg.", "It is one kilogram, not twenty-one kilograms."],
  ["Tom & Jerry are friends.", "Tom and Jerry are friends."],
  ["I AM a student.", "I AM a student."],
  ["be good at ~", "be good at"],
  ["help sb. do sth.", "help somebody do something."],
  ["A: How are you? B: Fine.", "How are you? Fine."],
  ["My birthday is May 5.", "My birthday is May fifth."],
  ["It was 9 Oct. 1446.", "It was the ninth of October fourteen forty-six."],
  ["In 2005 it cost 1500 won.", "In two thousand five it cost one thousand five hundred won."],
  ["I get up at 7 a.m. every day.", "I get up at seven A M every day."],
  ["It is 7:00, not 7:05.", "It is seven o'clock, not seven oh five."],
  ["I live in the U.S. It is big.", "I live in the U S. It is big."],
  ["Call 555-0123.", "Call five five five, zero one two three."],
  ["Read pages 3-5.", "Read pages three to five."],
  ["Add 1 1/2 cups and 3/4 of it.", "Add one and a half cups and three quarters of it."],
  ["We won 3:2.", "We won three to two."],
  ['"Min-ho," she said.', '"Min-ho," she said.'],
])("%j is said %j", (text, said) => expect(spokenText(text)).toBe(said));

it("says where each part is written", () => {
  const text = "A: Ｉt’s $2 million…";
  expect(sayText(text).map(({ start, end }) => text.slice(start, end))).toEqual([
    "Ｉt’s",
    "$2 million",
  ]);
});
