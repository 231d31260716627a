import { floats, floatsOf, integers, loadModel, outputOf } from "./onnx";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { speechFiles } from "./speech-files";
import { FRAME_SAMPLES, SPEECH_PROBABILITY } from "./stretches";

/** Silero hears each frame after the tail of the one before. */
const CONTEXT_SAMPLES = 64;
/** It adapts to a voice, and would miss a quieter one that follows. So it starts afresh in a pause. */
const FRAMES_BEFORE_FRESH_START = 16;

/** Gives, for each frame, the probability that someone is speaking in it. */
export type SpeechDetector = (samples: Float32Array) => Promise<number[]>;

export async function loadSpeechDetector(): Promise<SpeechDetector> {
  const model = await loadModel(speechFiles.detector);
  const freshState = floats(new Float32Array(2 * 128), [2, 1, 128]);
  const sr = integers([SAMPLE_RATE], [1]);

  return async (samples) => {
    const padded = new Float32Array(CONTEXT_SAMPLES + samples.length);
    padded.set(samples, CONTEXT_SAMPLES);
    const windowLength = CONTEXT_SAMPLES + FRAME_SAMPLES;
    const probabilities: number[] = [];
    let state = freshState;
    let framesSinceSpeech = Infinity;
    for (let start = 0; start + windowLength <= padded.length; start += FRAME_SAMPLES) {
      const input = floats(padded.slice(start, start + windowLength), [1, windowLength]);
      const outputs = await model.run({ input, state, sr });
      const [probability = 0] = floatsOf(outputOf(outputs, "output"));
      probabilities.push(probability);
      framesSinceSpeech = probability >= SPEECH_PROBABILITY ? 0 : framesSinceSpeech + 1;
      const startsAfresh = framesSinceSpeech === FRAMES_BEFORE_FRESH_START;
      state = startsAfresh ? freshState : outputOf(outputs, "stateN");
    }
    return probabilities;
  };
}
