import { sumOf } from "@english-homework/core";
import { distance } from "fastest-levenshtein";
import { SAMPLE_RATE } from "../audio/sample-rate";
import type { Hearing, Moonshine } from "../speech/moonshine";
import type { SentencePart } from "../speech/sentence-parts";
import { SPEECH_PROBABILITY } from "../speech/stretches";
import { hearIntroduced } from "./introduction";
import { samplesIn, type Interval, type Piece } from "./pieces";
import {
  gapsIn,
  lettersIn,
  lettersOf,
  MAX_RUN_SECONDS,
  type HeardPiece,
  type Run,
} from "./shortlist";

/** One word that the model can't write, such as a name, must not outweigh all the others. */
const LEAST_LOG_PROBABILITY = -12;
/** What a letter that the pieces' transcripts lack, add or change costs, in log-probability. */
const LETTER_COST = 0.8;
/** So that a sound beside the item, or one further off, is not taken in by chance. */
const WORDLESS_EDGE_COST = 2;
const GAP_SECOND_COST = 4;

export interface Item {
  text: string;
  letters: string;
  parts: SentencePart[];
}

export interface Place extends Run {
  /** For each of the item's parts. */
  logProbabilities: number[];
  score: number;
  hearing: Hearing;
}

/** In less audio than this, the model tends to write a word twice. */
const MIN_SAMPLES = 1.3 * SAMPLE_RATE;

function padded(samples: Float32Array): Float32Array {
  const longer = new Float32Array(Math.max(samples.length, MIN_SAMPLES));
  longer.set(samples, Math.floor((longer.length - samples.length) / 2));
  return longer;
}

export const total = (logProbabilities: number[]) =>
  sumOf(logProbabilities, (value) => Math.max(LEAST_LOG_PROBABILITY, value));

/** Transcribes a track's pieces, and gives the means to weigh any run of them against an item. */
export async function listenTo(hear: Moonshine, samples: Float32Array, intervals: Piece[]) {
  const hearPart = (interval: Interval) => hear(padded(samplesIn(samples, interval)));
  const pieces: HeardPiece[] = [];
  for (const interval of intervals) {
    const { start, end, certainty } = interval;
    const isWorthIt = certainty >= SPEECH_PROBABILITY && end - start <= MAX_RUN_SECONDS;
    const text = isWorthIt ? await (await hearPart(interval)).transcribe() : "";
    pieces.push({ ...interval, text, letters: lettersOf(text) });
  }
  const intervalOf = ({ first, last }: Run): Interval => ({
    start: pieces[first]?.start ?? 0,
    end: pieces[last]?.end ?? 0,
  });

  function costOf(run: Run, letters: string): number {
    const wordless = [run.first, run.last].filter((edge) => !pieces[edge]?.letters);
    return (
      LETTER_COST * distance(lettersIn(pieces, run), letters) +
      WORDLESS_EDGE_COST * wordless.length +
      GAP_SECOND_COST * sumOf(gapsIn(pieces, run), (gap) => gap)
    );
  }

  async function weigh({ parts, letters }: Item, run: Run, heard?: Hearing): Promise<Place> {
    const hearing = heard ?? (await hearPart(intervalOf(run)));
    // The model may prefer `25` or `twenty-five`.
    const wordings = [parts.map(({ text }) => text)];
    if (parts.some(({ text, inWords }) => text !== inWords)) {
      wordings.push(parts.map(({ inWords }) => inWords));
    }
    let logProbabilities: number[] = [];
    for (const words of wordings) {
      const values = (await hearing.follow(words)).map(({ logProbability }) => logProbability);
      logProbabilities = values.map((value, at) => Math.max(value, logProbabilities[at] ?? value));
    }
    const score = total(logProbabilities) - costOf(run, letters);
    return { first: run.first, last: run.last, logProbabilities, score, hearing };
  }

  const transcribe = async (run: Run) => (await hearPart(intervalOf(run))).transcribe();

  const transcribeAsWord = (run: Run) => hearIntroduced(hear, samplesIn(samples, intervalOf(run)));

  return { pieces, intervalOf, transcribeAsWord, transcribe, costOf, weigh };
}

export type Track = Awaited<ReturnType<typeof listenTo>>;
