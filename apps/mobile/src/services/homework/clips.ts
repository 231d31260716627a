import type { AudioFiles } from "@/types/audio";
import { extensionOf } from "@/utils/audio-formats";
import type { Api } from "../api/api";

const PREFIX = "clip_";

/** The path changes when the clip does, so it serves as the name. */
const stemOf = (audioPath: string) => PREFIX + audioPath.replace(/[^\w-]/g, "_");
const withoutExtension = (name: string) => name.slice(0, name.lastIndexOf("."));

/** The model sounds. The server wants a token for them, so the app plays copies of its own. */
export function createClips(api: Pick<Api, "download">, files: AudioFiles) {
  const underWay = new Map<string, Promise<string>>();

  async function findOrDownload(audioPath: string): Promise<string> {
    const stem = stemOf(audioPath);
    const stored = (await files.names()).find((name) => withoutExtension(name) === stem);
    if (stored) return stored;
    const { bytes, contentType } = await api.download(audioPath);
    const extension = extensionOf(contentType);
    if (!extension) throw new Error(`A clip came as ${contentType}`);
    await files.save(`${stem}.${extension}`, bytes);
    return `${stem}.${extension}`;
  }

  /** Gives the name of the clip's copy. */
  function ensure(audioPath: string): Promise<string> {
    const copy =
      underWay.get(audioPath) ??
      findOrDownload(audioPath).finally(() => underWay.delete(audioPath));
    underWay.set(audioPath, copy);
    return copy;
  }

  return {
    ensure,
    async uriOf(audioPath: string): Promise<string> {
      const uri = await files.uriOf(await ensure(audioPath));
      if (!uri) throw new Error("The clip was removed");
      return uri;
    },
    async keepOnly(audioPaths: string[]) {
      const kept = new Set(audioPaths.map(stemOf));
      for (const name of await files.names()) {
        if (name.startsWith(PREFIX) && !kept.has(withoutExtension(name))) await files.remove(name);
      }
    },
  };
}
