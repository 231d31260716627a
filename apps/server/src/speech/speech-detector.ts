import { floats, floatsOf, integer, loadModel, outputOf } from "./onnx";
import { SAMPLE_RATE } from "./sample-rate";
import { speechFiles } from "./speech-files";
import { FRAME_SAMPLES } from "./stretches";

/** Silero hears each frame after the tail of the one before. */
const CONTEXT_SAMPLES = 64;

/** Gives, for each frame, the probability that someone is speaking in it. */
export type SpeechDetector = (samples: Float32Array) => Promise<number[]>;

export async function loadSpeechDetector(): Promise<SpeechDetector> {
  const model = await loadModel(speechFiles.detector);
  const sr = integer(SAMPLE_RATE, [1]);

  return async (samples) => {
    const padded = new Float32Array(CONTEXT_SAMPLES + samples.length);
    padded.set(samples, CONTEXT_SAMPLES);
    const windowLength = CONTEXT_SAMPLES + FRAME_SAMPLES;
    const probabilities: number[] = [];
    let state = floats(new Float32Array(2 * 128), [2, 1, 128]);
    for (let start = 0; start + windowLength <= padded.length; start += FRAME_SAMPLES) {
      const input = floats(padded.slice(start, start + windowLength), [1, windowLength]);
      const outputs = await model.run({ input, state, sr });
      state = outputOf(outputs, "stateN");
      probabilities.push(...floatsOf(outputOf(outputs, "output")));
    }
    return probabilities;
  };
}
