import wsola from "@audio/stretch-wsola";
import { joinSamples, secondsOf, type Sound } from "../../audio/decode-audio";
import { trimSilence } from "../../audio/finish-clip";

/** The natural voice has nearly five. */
const SYLLABLES_PER_SECOND = 3.4;
/** Any more begins to echo. */
const MAX_STRETCH = 1.4;
const FRAME_SECONDS = 0.03;

/**
 * Slows speech that is too fast for a beginner, at the same pitch. Told to be as slow, the natural
 * voice would add vowels, and take longer to make.
 */
export function atBeginnersPace(sound: Sound, syllables: number): Sound {
  const factor = Math.min(MAX_STRETCH, syllables / SYLLABLES_PER_SECOND / secondsOf(sound));
  if (factor <= 1) return sound;
  const { samples, sampleRate } = sound;
  const hopSize = Math.round((FRAME_SECONDS * sampleRate) / 2);
  // The stretcher fades its first frame in and drops its last.
  const margin = new Float32Array(4 * hopSize);
  const options = { factor, frameSize: 2 * hopSize, hopSize, delta: Math.round(hopSize / 2) };
  return trimSilence({
    samples: wsola(joinSamples([margin, samples, margin]), options),
    sampleRate,
  });
}
