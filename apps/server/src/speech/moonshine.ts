import type { Tensor } from "onnxruntime-node";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { flag, floats, floatsOf, integers, loadModel, outputOf } from "./onnx";
import { evidenceFor, likeliestIn, type WordEvidence } from "./predictions";
import { speechFiles } from "./speech-files";
import { END_TOKEN, START_TOKEN, textOf, tokensOf } from "./tokens";

const EMPTY_CACHE_SHAPE = [0, 8, 1, 52];
/** More than anyone can say in the time, which ends a model that has begun to repeat itself. */
const TOKENS_PER_SECOND = 6.5;
const SPARE_TOKENS = 4;

/** One stretch of audio, encoded once. */
export interface Hearing {
  /** The likeliest token at every step, with no knowledge of the sentence. */
  transcribe(): Promise<string>;
  /** How likely each of these words is, after those before it. It takes one call of the model. */
  follow(words: string[]): Promise<WordEvidence[]>;
}

export type Moonshine = (samples: Float32Array) => Promise<Hearing>;

type Cache = Record<string, Tensor>;

export async function loadMoonshine(): Promise<Moonshine> {
  const encoder = await loadModel(speechFiles.encoder);
  const decoder = await loadModel(speechFiles.decoder);
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith("past_key_values"));
  const writtenNames = cacheNames.filter((name) => name.includes(".decoder."));
  const emptyCache: Cache = Object.fromEntries(
    cacheNames.map((name) => [name, floats(new Float32Array(), EMPTY_CACHE_SHAPE)]),
  );
  const presentOf = (name: string) => name.replace("past_key_values", "present");

  /** Returns the logits, and the cache with its `renewed` parts brought up to date. */
  async function decode(audio: Tensor, tokens: number[], cache: Cache, renewed: string[]) {
    const inputs = {
      ...cache,
      input_ids: integers(tokens, [1, tokens.length]),
      encoder_hidden_states: audio,
      use_cache_branch: flag(cache !== emptyCache),
    };
    // This runtime misnames any choice of outputs but the first few.
    const outputs = await decoder.run(
      inputs,
      renewed.length > 0 ? decoder.outputNames : ["logits"],
    );
    const parts = renewed.map((name) => [name, outputOf(outputs, presentOf(name))] as const);
    return {
      logits: floatsOf(outputOf(outputs, "logits")),
      cache: { ...cache, ...Object.fromEntries(parts) },
    };
  }

  async function transcribe(audio: Tensor, tokenLimit: number): Promise<string> {
    // The audio's half of the cache comes from the first step and never changes.
    let step = await decode(audio, [START_TOKEN], emptyCache, cacheNames);
    // The detector heard speech, so the model may not end before it has begun.
    step.logits[END_TOKEN] = -Infinity;
    let text = "";
    for (let count = 0; count < tokenLimit; count++) {
      const token = likeliestIn(step.logits);
      if (token === END_TOKEN) break;
      text += textOf(token);
      step = await decode(audio, [token], step.cache, writtenNames);
    }
    return text.trim();
  }

  async function follow(audio: Tensor, words: string[]): Promise<WordEvidence[]> {
    if (words.length === 0) return [];
    const tokens = [START_TOKEN, ...words.flatMap(tokensOf)];
    return evidenceFor(words, (await decode(audio, tokens, emptyCache, [])).logits);
  }

  return async (samples) => {
    const encoded = await encoder.run({ input_values: floats(samples, [1, samples.length]) });
    const audio = outputOf(encoded, "last_hidden_state");
    const tokenLimit = Math.ceil((samples.length / SAMPLE_RATE) * TOKENS_PER_SECOND) + SPARE_TOKENS;
    return {
      transcribe: () => transcribe(audio, tokenLimit),
      follow: (words) => follow(audio, words),
    };
  };
}
