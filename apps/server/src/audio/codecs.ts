// Each decoder is imported when it is first needed, since it brings its WebAssembly with it.
import type { InputAudioTrack } from "mediabunny";
import type { AudioFacts } from "./inspect-audio";

const CHUNK_BYTES = 4096;
/** The WAV decoder reads its header afresh for each chunk, and a header can fill the file. */
const MAX_WAV_CHUNKS = 64;
const PACKETS_AT_ONCE = 50;
/** An Opus header gives, at this offset, how many of the first samples are the encoder's own. */
const OPUS_PRE_SKIP_AT = 10;

export interface Channels {
  channelData: Float32Array[];
  sampleRate: number;
}

interface Decoder<Input> {
  decode(input: Input): Channels;
  free(): void;
}

const STREAM_DECODERS = {
  aac: () => import("@audio/decode-aac"),
  mp3: () => import("@audio/decode-mp3"),
  wav: () => import("@audio/decode-wav"),
};

/** A file's sound, a little at a time. */
export async function* decodeChannels(
  bytes: Uint8Array,
  container: AudioFacts["container"],
  track: InputAudioTrack,
): AsyncGenerator<Channels> {
  if (container === "m4a" || container === "webm" || container === "ogg") {
    yield* decodeEach(await packetDecoderFor(track), packetsOf(track));
    return;
  }
  const { decoder } = await STREAM_DECODERS[container]();
  const size = Math.max(CHUNK_BYTES, container === "wav" ? bytes.length / MAX_WAV_CHUNKS : 0);
  // The AAC decoder is given only the frames that were counted, since it would find more.
  const inputs = container === "aac" ? framesOf(track) : chunksOf(bytes, Math.ceil(size));
  yield* decodeEach(await decoder(), inputs);
}

async function* decodeEach<Input>(decoder: Decoder<Input>, inputs: AsyncIterable<Input>) {
  try {
    for await (const input of inputs) {
      const part = decoder.decode(input);
      if (part.channelData[0]?.length) yield part;
    }
  } finally {
    decoder.free();
  }
}

async function packetDecoderFor(track: InputAudioTrack): Promise<Decoder<Uint8Array[]>> {
  const header = (await track.getDecoderConfig())?.description;
  if (!(header instanceof Uint8Array)) throw new Error("The track has no codec header");
  if ((await track.getCodec()) === "aac") {
    const { decoder } = await STREAM_DECODERS.aac();
    // What comes before time zero is the encoder's own.
    return decoder({ asc: header, gapless: { start: -(await track.getFirstTimestamp()) } });
  }
  const { createOpusDecoder } = await import("@audio/decode-opus/core");
  const opus = await createOpusDecoder();
  opus.configure({
    channels: await track.getNumberOfChannels(),
    preSkip: Buffer.from(header).readUInt16LE(OPUS_PRE_SKIP_AT),
  });
  return { decode: (packets) => opus.decodeFrames(packets), free: () => opus.free() };
}

async function* packetsOf(track: InputAudioTrack): AsyncGenerator<Uint8Array[]> {
  const { EncodedPacketSink } = await import("mediabunny");
  const batch: Uint8Array[] = [];
  for await (const { data } of new EncodedPacketSink(track).packets()) {
    if (batch.push(data) === PACKETS_AT_ONCE) yield batch.splice(0);
  }
  yield batch;
}

async function* framesOf(track: InputAudioTrack): AsyncGenerator<Uint8Array> {
  for await (const frames of packetsOf(track)) yield new Uint8Array(Buffer.concat(frames));
}

async function* chunksOf(bytes: Uint8Array, size: number): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += size) {
    // A copy: the decoders assume `slice` copies, which a Buffer's does not.
    yield new Uint8Array(bytes.subarray(start, start + size));
  }
}
