import { splitWords } from "@english-homework/core";
import { LRUCache } from "lru-cache";
import { SAMPLE_RATE } from "../audio/sample-rate";
import type { Hearing, Moonshine } from "./moonshine";
import type { WordEvidence } from "./predictions";
import { partsOf, type SentencePart } from "./sentence-parts";
import { shareOut } from "./share-out";

/** A word with over half the probability is the one that the model would have written itself. */
const BEYOND_DOUBT = Math.log(0.5);
const REMEMBERED_SENTENCES = 2000;

export interface PartEvidence extends WordEvidence {
  /** Its log-probability when nothing is heard: how far the model expects it in any case. */
  prior: number;
}

/** All that the model has to say about a take. */
export interface Listening {
  /** With no hint. Empty for no speech. */
  transcript: string;
  /** For each part of the sentence. */
  evidence: PartEvidence[];
}

export type Listener = (stretches: Hearing[], sentence: string) => Promise<Listening>;

export async function createListener(hear: Moonshine): Promise<Listener> {
  const nothing = await hear(new Float32Array(SAMPLE_RATE / 2));
  const priors = new LRUCache<string, WordEvidence[], string[]>({
    max: REMEMBERED_SENTENCES,
    fetchMethod: (_key, _stale, { context: words }) => nothing.follow(words),
  });

  async function withPriors(words: string[], heard: WordEvidence[]): Promise<PartEvidence[]> {
    const expected = await priors.fetch(words.join("\n"), { context: words });
    return heard.map((word, at) => ({ ...word, prior: expected?.[at]?.logProbability ?? 0 }));
  }

  /** The model may prefer `25` or `twenty-five`, so each part gets the better of its wordings. */
  async function weigh(stretch: Hearing, parts: SentencePart[], known?: WordEvidence[]) {
    const texts = parts.map(({ text }) => text);
    const asWritten = await withPriors(texts, known ?? (await stretch.follow(texts)));
    if (parts.every(({ text, inWords }) => text === inWords)) return asWritten;
    const said = parts.map(({ inWords }) => inWords);
    const asSaid = await withPriors(said, await stretch.follow(said));
    return asSaid.map((word, at) => {
      const other = asWritten[at] ?? word;
      return other.logProbability > word.logProbability ? other : word;
    });
  }

  return async (stretches, sentence) => {
    const parts = partsOf(sentence);
    const whole = stretches.length === 1 ? stretches[0] : undefined;
    const followed = await whole?.follow(parts.map(({ text }) => text));
    // Transcribing takes a call for each token, and a clear reading needs none of them.
    if (followed?.every(({ logProbability }) => logProbability > BEYOND_DOUBT)) {
      return { transcript: sentence, evidence: followed.map((word) => ({ ...word, prior: 0 })) };
    }

    const spoken = [];
    for (const stretch of stretches) {
      const text = await stretch.transcribe();
      if (splitWords(text).length > 0) spoken.push({ stretch, text });
    }
    const texts = spoken.map(({ text }) => text);
    const shares = shareOut(parts, texts);
    const evidence = [];
    for (const [at, { stretch }] of spoken.entries()) {
      evidence.push(...(await weigh(stretch, shares[at] ?? [], followed)));
    }
    return { transcript: texts.join(" "), evidence };
  };
}
