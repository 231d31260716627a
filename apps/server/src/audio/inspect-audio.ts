import type { InputAudioTrack } from "mediabunny";
import type { PlayableExtension } from "./playable-formats";
import { UnusableAudio } from "./unusable-audio";

const MAX_CHANNELS = 2;
const SAMPLE_RATES = { lowest: 8_000, highest: 96_000 };
/**
 * Bounds the decoding of a file whose timestamps understate its length. Opus's shortest packets,
 * which Safari records, last 2.5 ms.
 */
const MAX_PACKETS_PER_SECOND = 400;
const UNKNOWN_WAV_SIZES = [0, 0xffffffff];

export const isOrdinaryRate = (rate: number) =>
  rate >= SAMPLE_RATES.lowest && rate <= SAMPLE_RATES.highest;

export interface AudioFacts {
  container: "m4a" | "aac" | "webm" | "ogg" | "mp3" | "wav";
  /** How the file can be served as it is, or `null` where some platform would not play it. */
  playableAs: PlayableExtension | null;
  /** The length that the file's header or index claims, where it has one. */
  declaredSeconds: number | null;
}

/** Reads the container alone, so a wrong or overlong file is refused before anything is decoded. */
export async function inspectAudio(
  bytes: Uint8Array,
  maxSeconds: number,
): Promise<{ facts: AudioFacts; track: InputAudioTrack }> {
  // Imported here so that only the processes that handle audio hold it in memory.
  const media = await import("mediabunny");
  const { ADTS, BufferSource, EncodedPacketSink, Input, MATROSKA, MP3, MP4, OGG, WAVE, WEBM } =
    media;
  media.Logging.level = media.LogLevel.Silent;
  const containers = [
    { format: MP4, container: "m4a", codecs: /^(aac|opus)$/, playable: "aac" },
    { format: ADTS, container: "aac", codecs: /^aac$/, playable: null },
    { format: WEBM, container: "webm", codecs: /^opus$/, playable: null },
    { format: MATROSKA, container: "webm", codecs: /^opus$/, playable: null },
    { format: OGG, container: "ogg", codecs: /^opus$/, playable: null },
    { format: WAVE, container: "wav", codecs: /^pcm-/, playable: "pcm-s16" },
    { format: MP3, container: "mp3", codecs: /^mp3$/, playable: "mp3" },
  ] as const;
  const formats = containers.map(({ format }) => format);
  const input = new Input({ source: new BufferSource(bytes), formats });

  const format = await input.getFormat();
  const kind = containers.find((candidate) => candidate.format === format);
  const [track, ...otherTracks] = await input.getTracks();
  if (!kind || !track?.isAudioTrack() || otherTracks.length > 0) throw unreadable();

  const codec = await track.getCodec();
  const sampleRate = await track.getSampleRate();
  const isOrdinary =
    kind.codecs.test(codec ?? "") &&
    (await track.getNumberOfChannels()) <= MAX_CHANNELS &&
    isOrdinaryRate(sampleRate);
  if (!isOrdinary) throw unreadable();
  if (kind.container === "wav" && isCutShortWav(bytes)) throw new UnusableAudio("audio_truncated");

  // Chrome's recorder writes no duration, so the packets are walked instead.
  let packetsLeft = maxSeconds * MAX_PACKETS_PER_SECOND;
  const packets = new EncodedPacketSink(track);
  for await (const packet of packets.packets(undefined, undefined, { metadataOnly: true })) {
    if (packet.timestamp > maxSeconds || --packetsLeft < 0) {
      throw UnusableAudio.longerThan(maxSeconds);
    }
  }

  const facts = {
    container: kind.container,
    playableAs: kind.playable !== null && kind.playable === codec ? kind.container : null,
    declaredSeconds: await track.getDurationFromMetadata(),
  };
  return { facts, track };
}

const unreadable = () => new UnusableAudio("audio_unreadable");

function isCutShortWav(bytes: Uint8Array): boolean {
  const declared = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
  return !UNKNOWN_WAV_SIZES.includes(declared) && declared > bytes.length;
}
