import { groupBy } from "../collections";
import type { ReadText } from "./readings";
import { valueOf } from "./saying/numerals";

/** A run of the model's words and a run of the answer's that are the same. Ends are exclusive. */
export interface Match {
  from: number;
  to: number;
  answerFrom: number;
  answerTo: number;
}

interface Run {
  from: number;
  to: number;
}

/** Every run of the answer that matches the model's words from some place up to `to`. */
export interface Matching {
  to: number;
  answerRuns: Run[];
}

/** The readings of a text, merged where they begin alike. */
interface Branch {
  next: Map<string, Branch>;
  /** The runs that have the reading which ends here, and those of the other text that spell it. */
  runs: Run[];
  otherRuns: Run[];
}

const newBranch = (): Branch => ({ next: new Map(), runs: [], otherRuns: [] });

/** Each reading of one text that some run of the other's words spells, read in any of its ways. */
function sharedReadings(text: ReadText, other: ReadText): Branch[] {
  const root = newBranch();
  text.readings.forEach((found, from) => {
    for (const { length, keys } of found) {
      let branch = root;
      for (const key of keys) {
        const next = branch.next.get(key) ?? newBranch();
        branch.next.set(key, next);
        branch = next;
      }
      branch.runs.push({ from, to: from + length });
    }
  });

  const shared = new Set<Branch>();
  const follow = (start: Branch, from: number, at: number) => {
    for (const { length, keys } of other.readings[at] ?? []) {
      let branch: Branch | undefined = start;
      for (let step = 0; branch && step < keys.length; step++) {
        branch = branch.next.get(keys[step] ?? "");
      }
      if (!branch) continue;
      if (branch.runs.length > 0) shared.add(branch);
      branch.otherRuns.push({ from, to: at + length });
      if (branch.next.size > 0) follow(branch, from, at + length);
    }
  };
  other.words.forEach((_, index) => follow(root, index, index));
  return [...shared];
}

/** Gives the value of a run that is a single numeral, and "" for any other. */
function valuesIn({ words }: ReadText) {
  const values = words.map(({ key }) => valueOf(key) ?? "");
  return ({ from, to }: Run) => (to === from + 1 && values[from]) || "";
}

/**
 * What matches what, listed by the model's word at which it starts. Runs that read alike share one
 * list, so a text that repeats itself costs little more than another.
 */
export function matchesOf(model: ReadText, answer: ReadText): Matching[][] {
  const [modelValue, answerValue] = [valuesIn(model), valuesIn(answer)];
  const known = new Map<string, Run[]>();
  const matches = model.words.map((): Matching[] => []);

  function add(modelRuns: Run[], candidates: Run[]) {
    for (const [value, runs] of groupBy(modelRuns, modelValue)) {
      const found = candidates.filter((run) => !value || [value, ""].includes(answerValue(run)));
      // A numeral has many readings, and they mostly lead to the same runs.
      const name = found.map(({ from, to }) => `${from}-${to}`).join();
      const answerRuns = known.get(name) ?? found;
      known.set(name, answerRuns);
      for (const { from, to } of runs) {
        const isListed = matches[from]?.some((m) => m.to === to && m.answerRuns === answerRuns);
        if (!isListed) matches[from]?.push({ to, answerRuns });
      }
    }
  }
  for (const { runs, otherRuns } of sharedReadings(model, answer)) add(runs, otherRuns);
  for (const { runs, otherRuns } of sharedReadings(answer, model)) add(otherRuns, runs);
  return matches;
}

export function matchesAt(matches: Matching[][], from: number, answerFrom: number): Match[] {
  return (matches[from] ?? []).flatMap(({ to, answerRuns }) =>
    answerRuns
      .filter((run) => run.from === answerFrom)
      .map((run) => ({ from, to, answerFrom, answerTo: run.to })),
  );
}
