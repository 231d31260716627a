import type { InferenceSession, Tensor } from "onnxruntime-node";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { floats, floatsOf, integers, loadModel, outputOf } from "./onnx";
import { endingIn, evidenceFor, likeliestIn, rowOf, type WordEvidence } from "./predictions";
import { speechFiles } from "./speech-files";
import { END_TOKEN, START_TOKEN, textOf, tokensOf } from "./tokens";

const EMPTY_CACHE_SHAPE = [1, 8, 0, 52];
/** More than anyone can say in the time, which ends a model that has begun to repeat itself. */
const TOKENS_PER_SECOND = 6.5;
const SPARE_TOKENS = 4;

/** One stretch of audio, encoded once. */
export interface Hearing {
  /** The likeliest token at every step, with no knowledge of the sentence. */
  transcribe(): Promise<string>;
  /** How likely each of these words is, after those before it. It takes one call of the model. */
  follow(words: string[]): Promise<WordEvidence[]>;
  /** The log-probability that the speech ends after these words. */
  endsAfter(words: string[]): Promise<number>;
}

export type Moonshine = (samples: Float32Array) => Promise<Hearing>;

/** What the decoder attends to: the audio's half never changes, and the text's half grows. */
type Cache = Record<string, Tensor>;

const cacheFrom = (outputs: InferenceSession.ReturnType): Cache =>
  Object.fromEntries(
    Object.entries(outputs).map(([name, part]) => [
      name.replace("present", "past_key_values"),
      part,
    ]),
  );

export async function loadMoonshine(): Promise<Moonshine> {
  const encoder = await loadModel(speechFiles.encoder);
  const attention = await loadModel(speechFiles.attention);
  // Its tensors are small, so a pool of memory for them would mostly stand empty.
  const decoder = await loadModel(speechFiles.decoder, { enableCpuMemArena: false });
  const nothingWritten: Cache = Object.fromEntries(
    decoder.inputNames
      .filter((name) => name.includes(".decoder."))
      .map((name) => [name, floats(new Float32Array(), EMPTY_CACHE_SHAPE)]),
  );

  /** Gives a row of logits for each token. */
  async function decode(tokens: number[], cache: Cache) {
    const outputs = await decoder.run({
      ...cache,
      input_ids: integers(tokens, [1, tokens.length]),
    });
    return {
      rows: floatsOf(outputOf(outputs, "logits")),
      cache: { ...cache, ...cacheFrom(outputs) },
    };
  }

  return async (samples) => {
    const encoded = await encoder.run({ input_values: floats(samples, [1, samples.length]) });
    const audio = { encoder_hidden_states: outputOf(encoded, "last_hidden_state") };
    const start = { ...nothingWritten, ...cacheFrom(await attention.run(audio)) };
    const tokenLimit = Math.ceil((samples.length / SAMPLE_RATE) * TOKENS_PER_SECOND) + SPARE_TOKENS;
    /** How the transcript starts, as far as following a sentence has shown. It saves a call each. */
    let opening: number[] = [];

    return {
      async follow(words) {
        if (words.length === 0) return [];
        const tokens = words.flatMap(tokensOf);
        const { rows } = await decode([START_TOKEN, ...tokens], start);
        opening = [];
        for (let step = 0; step <= tokens.length; step++) {
          const token = likeliestIn(rowOf(rows, step));
          if (token !== END_TOKEN) opening.push(token);
          if (token !== tokens[step]) break;
        }
        return evidenceFor(words, rows);
      },

      async endsAfter(words) {
        return endingIn((await decode([START_TOKEN, ...words.flatMap(tokensOf)], start)).rows);
      },

      async transcribe() {
        const written = [...opening];
        let step = await decode([START_TOKEN, ...written], start);
        while (written.length < tokenLimit) {
          const logits = rowOf(step.rows, -1);
          // The detector heard speech, so the model may not end before it has begun.
          if (written.length === 0) logits[END_TOKEN] = -Infinity;
          const token = likeliestIn(logits);
          if (token === END_TOKEN) break;
          written.push(token);
          step = await decode([token], step.cache);
        }
        return written.map(textOf).join("").trim();
      },
    };
  };
}
