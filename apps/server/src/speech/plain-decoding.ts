import type { Prediction } from "./moonshine";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { END_TOKEN, textOf } from "./tokens";

const TOKENS_PER_SECOND = 6.5;
const SPARE_TOKENS = 4;

/** More than anyone can say in the time, which ends a model that has begun to repeat itself. */
export function tokenLimitFor(samples: Float32Array): number {
  return Math.ceil((samples.length / SAMPLE_RATE) * TOKENS_PER_SECOND) + SPARE_TOKENS;
}

/** The likeliest token at every step, with no knowledge of the sentence. */
export async function decodePlainly(first: Prediction, tokenLimit: number): Promise<string> {
  let text = "";
  let prediction = first;
  for (let count = 0; count < tokenLimit; count++) {
    // The detector heard speech, so the model may not end before it has begun.
    const token = prediction.likeliest.find((likely) => count > 0 || likely !== END_TOKEN);
    if (token === undefined || token === END_TOKEN) break;
    text += textOf(token);
    prediction = await prediction.after(token);
  }
  return text;
}
