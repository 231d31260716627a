import decode, { type AudioData } from "audio-decode";
import { inspectAudio, type AudioFacts } from "./inspect-audio";
import { UnusableAudio } from "./unusable-audio";

const CHUNK_BYTES = 4096;
/** Encoders pad both ends, and a recorder may drop its last moments. */
const MISSING_SECONDS_ALLOWED = 0.5;

export interface Sound {
  /** One channel, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

const secondsOf = (sound: Sound) => sound.samples.length / sound.sampleRate;

/** Decodes by content, whatever the file is called. Fails only with `UnusableAudio`. */
export async function decodeAudio(
  bytes: Uint8Array,
  maxSeconds: number,
): Promise<Sound & AudioFacts> {
  if (bytes.length === 0) throw new UnusableAudio("audio_empty");
  try {
    const facts = await inspectAudio(bytes, maxSeconds);
    const sound = await decodeUpTo(maxSeconds, bytes, facts.container);
    if (secondsOf(sound) + MISSING_SECONDS_ALLOWED < (facts.declaredSeconds ?? 0)) {
      throw new UnusableAudio("audio_truncated");
    }
    if (sound.samples.length === 0) throw new UnusableAudio("audio_empty");
    return { ...sound, ...facts };
  } catch (error) {
    throw error instanceof UnusableAudio ? error : new UnusableAudio("audio_unreadable");
  }
}

async function decodeUpTo(
  maxSeconds: number,
  bytes: Uint8Array,
  container: AudioFacts["container"],
): Promise<Sound> {
  const parts: Float32Array[] = [];
  let length = 0;
  let sampleRate = 1;
  for await (const part of decode(chunksOf(bytes), container)) {
    const mono = mixToMono(part);
    parts.push(mono);
    length += mono.length;
    sampleRate = part.sampleRate;
    if (length > maxSeconds * sampleRate) throw UnusableAudio.longerThan(maxSeconds);
  }
  const samples = new Float32Array(length);
  parts.reduce((offset, part) => (samples.set(part, offset), offset + part.length), 0);
  return { samples, sampleRate };
}

async function* chunksOf(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    // A copy: the decoders assume `slice` copies, which a Buffer's does not.
    yield new Uint8Array(bytes.subarray(start, start + CHUNK_BYTES));
  }
}

function mixToMono({ channelData: [left = new Float32Array(), right = left] }: AudioData) {
  return left.map((sample, index) => {
    const mixed = (sample + (right[index] ?? 0)) / 2;
    // A floating-point WAV can hold any value, NaN included.
    return Math.max(-1, Math.min(1, mixed || 0));
  });
}
