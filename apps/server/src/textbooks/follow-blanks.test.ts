import { readBlankMarks, writeBlankMarks } from "@english-homework/core";
import { expect, test } from "vitest";
import { followBlanks } from "./follow-blanks";

test.each([
  ["I [lke] green [tea].", "I [like] green [tea]."],
  ["I [like] [tea].", "I really [like] green [tea]!"],
  ["I [lke] tea.", "I really [like] tea."],
  ["She [go] to school.", "She [walks] to school."],
  ["I [often] am late.", "I am [often] late."],
  ["I often [am] late.", "I [am] often late."],
  ["[The] cat and the dog play.", "[A] cat and the dog play."],
  ["The cat and [the] dog play.", "Today the cat and [the] dog play."],
  ["We we [walk] home.", "We [walk] home."],
  ["It cost [$5].", "It only costs [$5]."],
  ["I [really] like [tea].", "I like [tea]."],
  ["I like [ice] [cream].", "I like [icecream]."],
  ["Yes [sir] I do.", "Yes - I do."],
])("%s becomes %s", (before, after) => {
  const english = after.replace(/[[\]]/g, "");
  expect(writeBlankMarks(followBlanks(readBlankMarks(before), english))).toBe(after);
});
