import { floats, floatsOf, loadModel, outputOf } from "./onnx";
import { speechFiles } from "./speech-files";
import { FRAME_SAMPLES, SPEECH_PROBABILITY } from "./stretches";

/** Silero hears each frame after the tail of the one before. */
const CONTEXT_SAMPLES = 64;
const WINDOW_SAMPLES = CONTEXT_SAMPLES + FRAME_SAMPLES;
/** It adapts to a voice, and would miss a quieter one that follows. So it starts afresh in a pause. */
const FRAMES_BEFORE_FRESH_START = 16;

/** Gives, for each frame, the probability that someone is speaking in it. */
export type SpeechDetector = (samples: Float32Array) => Promise<number[]>;

/** Silero's input for some frames from `first`. Only these are copied, since a track is long. */
function windowsOf(samples: Float32Array, first: number, count: number) {
  const windows = new Float32Array(count * WINDOW_SAMPLES);
  for (let at = 0; at < count; at++) {
    const end = (first + at + 1) * FRAME_SAMPLES;
    const window = samples.subarray(Math.max(0, end - WINDOW_SAMPLES), end);
    windows.set(window, (at + 1) * WINDOW_SAMPLES - window.length);
  }
  return floats(windows, [1, 1, count, WINDOW_SAMPLES]);
}

export async function loadSpeechDetector(): Promise<SpeechDetector> {
  const model = await loadModel(speechFiles.detector);
  const blank = floats(new Float32Array(128), [1, 1, 128]);
  const freshState = { hidden: blank, cell: blank };

  return async (samples) => {
    const frames = Math.floor(samples.length / FRAME_SAMPLES);
    const probabilities: number[] = [];
    let state = freshState;
    let framesSinceSpeech = Infinity;
    while (probabilities.length < frames) {
      // Frames are far cheaper together, so a call runs on to the first where a fresh start could be due.
      const due = FRAMES_BEFORE_FRESH_START - framesSinceSpeech;
      const count = Math.min(
        due > 0 ? due : FRAMES_BEFORE_FRESH_START,
        frames - probabilities.length,
      );
      const windows = windowsOf(samples, probabilities.length, count);
      const outputs = await model.run({ windows, ...state });
      for (const probability of floatsOf(outputOf(outputs, "speech"))) {
        probabilities.push(probability);
        framesSinceSpeech = probability >= SPEECH_PROBABILITY ? 0 : framesSinceSpeech + 1;
      }
      state =
        framesSinceSpeech === FRAMES_BEFORE_FRESH_START
          ? freshState
          : { hidden: outputOf(outputs, "nextHidden"), cell: outputOf(outputs, "nextCell") };
    }
    return probabilities;
  };
}
