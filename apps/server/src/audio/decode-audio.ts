import { decodeChannels, type Channels } from "./codecs";
import { inspectAudio, isOrdinaryRate, type AudioFacts } from "./inspect-audio";
import { UnusableAudio } from "./unusable-audio";

/** Encoders pad both ends, and a recorder may drop its last moments. */
const MISSING_SECONDS_ALLOWED = 0.5;

export interface Sound {
  /** One channel, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

export const secondsOf = (sound: Sound) => sound.samples.length / sound.sampleRate;

/**
 * Decodes by content, whatever the file is called, and a little at a time. Fails only with
 * `UnusableAudio`, which for a file that was cut short comes after its last part.
 */
export async function* decodedParts(
  bytes: Uint8Array,
  maxSeconds: number,
): AsyncGenerator<Sound, AudioFacts> {
  if (bytes.length === 0) throw new UnusableAudio("audio_empty");
  try {
    const { facts, track } = await inspectAudio(bytes, maxSeconds);
    let length = 0;
    let sampleRate = 1;
    for await (const part of decodeChannels(bytes, facts.container, track)) {
      // A decoder may read another rate than was inspected, as in two files joined end to end.
      const isSteady = length === 0 || part.sampleRate === sampleRate;
      if (!isSteady || !isOrdinaryRate(part.sampleRate))
        throw new UnusableAudio("audio_unreadable");
      const samples = mixToMono(part);
      length += samples.length;
      sampleRate = part.sampleRate;
      if (length > maxSeconds * sampleRate) throw UnusableAudio.longerThan(maxSeconds);
      yield { samples, sampleRate };
    }
    if (length / sampleRate + MISSING_SECONDS_ALLOWED < (facts.declaredSeconds ?? 0)) {
      throw new UnusableAudio("audio_truncated");
    }
    if (length === 0) throw new UnusableAudio("audio_empty");
    return facts;
  } catch (error) {
    throw error instanceof UnusableAudio ? error : new UnusableAudio("audio_unreadable");
  }
}

/** The whole of `decodedParts`. */
export async function decodeAudio(
  bytes: Uint8Array,
  maxSeconds: number,
): Promise<Sound & AudioFacts> {
  const decoding = decodedParts(bytes, maxSeconds);
  const parts: Float32Array[] = [];
  let sampleRate = 1;
  for (;;) {
    const { done, value } = await decoding.next();
    if (done) return { ...value, samples: joinSamples(parts), sampleRate };
    parts.push(value.samples);
    sampleRate = value.sampleRate;
  }
}

export function joinSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((offset, part) => (samples.set(part, offset), offset + part.length), 0);
  return samples;
}

function mixToMono({ channelData: [left = new Float32Array(), right = left] }: Channels) {
  const mono = new Float32Array(left.length);
  for (let index = 0; index < mono.length; index++) {
    const mixed = ((left[index] ?? 0) + (right[index] ?? 0)) / 2;
    // A floating-point WAV can hold any value, NaN included.
    mono[index] = Math.max(-1, Math.min(1, mixed || 0));
  }
  return mono;
}
