import type { InferenceSession, Tensor } from "onnxruntime-node";
import { flag, floats, floatsOf, integer, loadModel, outputOf } from "./onnx";
import { speechFiles } from "./speech-files";
import { START_TOKEN } from "./tokens";

const LIKELIEST_COUNT = 4;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 52];

/** What the model expects next, having heard the audio and written some tokens. */
export interface Prediction {
  /** The few likeliest tokens, best first. */
  likeliest: number[];
  logProbabilityOf(token: number): number;
  /** Remembered, so that searches which share a prefix pay for it once. */
  after(token: number): Promise<Prediction>;
}

/** Encodes the audio once, and predicts the first token. */
type Moonshine = (samples: Float32Array) => Promise<Prediction>;

type Cache = Record<string, Tensor>;

export async function loadMoonshine(): Promise<Moonshine> {
  const encoder = await loadModel(speechFiles.encoder);
  const decoder = await loadModel(speechFiles.decoder);
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith("past_key_values"));
  const writtenNames = cacheNames.filter((name) => name.includes(".decoder."));
  const emptyCache = Object.fromEntries(
    cacheNames.map((name) => [name, floats(new Float32Array(), EMPTY_CACHE_SHAPE)]),
  );

  return async (samples) => {
    const encoded = await encoder.run({ input_values: floats(samples, [1, samples.length]) });
    const audio = outputOf(encoded, "last_hidden_state");

    async function predict(token: number, cache: Cache): Promise<Prediction> {
      const isFirst = cache === emptyCache;
      // The audio's half of the cache comes from the first step and never changes.
      const renewed = isFirst ? cacheNames : writtenNames;
      const outputs = await decoder.run({
        ...cache,
        input_ids: integer(token, [1, 1]),
        encoder_hidden_states: audio,
        use_cache_branch: flag(!isFirst),
      });
      const nextCache = { ...cache, ...cacheFrom(outputs, renewed) };
      const following = new Map<number, Promise<Prediction>>();
      return {
        ...summarise(floatsOf(outputOf(outputs, "logits"))),
        after(next) {
          const prediction = following.get(next) ?? predict(next, nextCache);
          following.set(next, prediction);
          return prediction;
        },
      };
    }
    return predict(START_TOKEN, emptyCache);
  };
}

function cacheFrom(outputs: InferenceSession.ReturnType, names: string[]): Cache {
  return Object.fromEntries(
    names.map((name) => [name, outputOf(outputs, name.replace("past_key_values", "present"))]),
  );
}

function summarise(logits: Float32Array): Omit<Prediction, "after"> {
  const logitOf = (token: number) => logits[token] ?? -Infinity;
  let likeliest: number[] = [];
  let toBeat = -Infinity;
  let total = 0;
  for (let token = 0; token < logits.length; token++) {
    const logit = logitOf(token);
    total += Math.exp(logit);
    if (logit <= toBeat) continue;
    likeliest = [...likeliest, token]
      .sort((a, b) => logitOf(b) - logitOf(a))
      .slice(0, LIKELIEST_COUNT);
    toBeat = logitOf(likeliest[LIKELIEST_COUNT - 1] ?? -1);
  }
  const logTotal = Math.log(total);
  return { likeliest, logProbabilityOf: (token) => logitOf(token) - logTotal };
}
