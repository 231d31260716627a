import type { ReadText } from "./readings";
import { valueOf } from "./saying/numerals";

/** A run of the model's words and a run of the answer's that are the same. Ends are exclusive. */
export interface Match {
  from: number;
  to: number;
  answerFrom: number;
  answerTo: number;
}

/** The readings of a text, merged where they begin alike, with the runs that each one reads. */
interface Branch {
  next: Map<string, Branch>;
  runs: [from: number, to: number][];
}

const newBranch = (): Branch => ({ next: new Map(), runs: [] });

function treeOf({ readings }: ReadText): Branch {
  const root = newBranch();
  readings.forEach((found, from) => {
    for (const { length, keys } of found.slice(1)) {
      let branch = root;
      for (const key of keys) {
        const next = branch.next.get(key) ?? newBranch();
        branch.next.set(key, next);
        branch = next;
      }
      branch.runs.push([from, from + length]);
    }
  });
  return root;
}

type Found = (from: number, to: number, otherFrom: number, otherTo: number) => void;

/** Finds each reading of one text that some run of the other's words spells, in any of its ways. */
function findReadings(text: ReadText, other: ReadText, found: Found): void {
  const root = treeOf(text);
  if (root.next.size === 0) return;
  const follow = (start: Branch, otherFrom: number, at: number) => {
    for (const { length, keys } of other.readings[at] ?? []) {
      let branch: Branch | undefined = start;
      for (let step = 0; branch && step < keys.length; step++) {
        branch = branch.next.get(keys[step] ?? "");
      }
      if (!branch) continue;
      for (const [from, to] of branch.runs) found(from, to, otherFrom, at + length);
      if (branch.next.size > 0) follow(branch, otherFrom, at + length);
    }
  };
  other.words.forEach((_, index) => follow(root, index, index));
}

/** The matches beyond those of equal words, listed by the model's word at which they start. */
export function matchesOf(model: ReadText, answer: ReadText): Match[][] {
  const matches = model.words.map((): Match[] => []);
  const [values, answerValues] = [model, answer].map(({ words }) =>
    words.map(({ key }) => valueOf(key)),
  );
  const add: Found = (from, to, answerFrom, answerTo) => {
    if (to - from === 1 && answerTo - answerFrom === 1) {
      if (model.words[from]?.key === answer.words[answerFrom]?.key) return;
      const [value, answerValue] = [values?.[from], answerValues?.[answerFrom]];
      if (value && answerValue && value !== answerValue) return;
    }
    matches[from]?.push({ from, to, answerFrom, answerTo });
  };
  findReadings(model, answer, add);
  findReadings(answer, model, (answerFrom, answerTo, from, to) =>
    add(from, to, answerFrom, answerTo),
  );
  return matches;
}
