import { mkdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { VOICE_FILES } from "../../voice-choice";
import { download, isWhole, writeWhole, type DownloadOptions } from "./download";
import { slimModel } from "./slim-model";

const REPOSITORY = "onnx-community/Kokoro-82M-v1.0-ONNX";
const REVISION = "1939ad2a8e416c0acfeecc08a694d14ef25f2231";

const TOKENISER = {
  name: VOICE_FILES.tokeniser,
  path: "tokenizer.json",
  bytes: 3497,
  sha256: "77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34",
};
export const MODEL = {
  name: VOICE_FILES.model,
  path: "onnx/model.onnx",
  bytes: 325_532_232,
  sha256: "8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb",
};

/** Puts the natural voice in a folder, downloading from `hub` only what is missing or damaged. */
export async function fetchVoice(folder: string, hub: string, options: DownloadOptions) {
  await mkdir(folder, { recursive: true });
  const graph = join(folder, VOICE_FILES.graph);
  for (const file of [TOKENISER, MODEL]) {
    const published = { ...file, url: `${hub}/${REPOSITORY}/resolve/${REVISION}/${file.path}` };
    const path = join(folder, file.name);
    if (await isWhole(path, published)) continue;
    // Without the graph, no server takes the folder for a working voice.
    await rm(graph, { force: true });
    const onProgress = file === MODEL ? options.onProgress : undefined;
    await writeWhole(path, download(published, { ...options, onProgress }));
  }
  await writeWhole(graph, slimModel(await readFile(join(folder, MODEL.name)), MODEL.name));
}
