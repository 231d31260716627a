import { packagePath } from "../package-path";

/** `npm run build:speech` puts these in place. */
export const speechFiles = {
  encoder: packagePath("dist/speech/moonshine-encoder.onnx"),
  attention: packagePath("dist/speech/moonshine-attention.onnx"),
  decoder: packagePath("dist/speech/moonshine-decoder.onnx"),
  detector: packagePath("dist/speech/silero-vad.onnx"),
  synthesiser: packagePath("dist/speech/flite.wasm"),
  voiceStyle: packagePath("dist/speech/kokoro-af-bella.bin"),
  dictionary: packagePath("dist/speech/pronunciations.txt"),
};
