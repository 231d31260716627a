import { forLater } from "@english-homework/core";
import type { Api } from "@/services/api/api";
import type { AudioFiles } from "@/types/audio";
import { extensionOf } from "@/utils/audio-formats";

const PREFIX = "clip_";

/** The path changes when the clip does, so it serves as the name. */
const stemOfPath = (audioPath: string) => PREFIX + audioPath.replace(/[^\w-]/g, "_");
const stemOfName = (name: string) => name.slice(0, name.lastIndexOf("."));

/** Callers that come while a key's work is under way share it. */
function shared(underWay: Map<string, Promise<string>>, key: string, work: () => Promise<string>) {
  const result = underWay.get(key) ?? work().finally(() => underWay.delete(key));
  underWay.set(key, result);
  return result;
}

/** The model sounds. The server wants a token for them, so the app plays copies of its own. */
export function createClips(api: Pick<Api, "download">, files: AudioFiles) {
  const downloads = new Map<string, Promise<string>>();
  const saves = new Map<string, Promise<string>>();
  /** File names by stem. Listing the folder anew for each clip would take quadratic time. */
  let index: Map<string, string> | undefined;

  async function findOrDownload(audioPath: string, address: string): Promise<string> {
    index ??= new Map((await files.names()).map((name) => [stemOfName(name), name]));
    const stem = stemOfPath(audioPath);
    const stored = index.get(stem);
    if (stored) return stored;
    const { bytes, contentType } = await api.download(address);
    const extension = extensionOf(contentType);
    if (!extension) throw new Error(`A clip came as ${contentType}`);
    return shared(saves, stem, async () => {
      const name = `${stem}.${extension}`;
      if (!index?.has(stem)) await files.save(name, bytes);
      index?.set(stem, name);
      return name;
    });
  }

  /** Gives the name of the clip's copy. */
  const copyOf = (audioPath: string, address: string) =>
    shared(downloads, address, () => findOrDownload(audioPath, address));

  return {
    ensure: (audioPath: string) => copyOf(audioPath, forLater(audioPath)),
    /** Asks even for a clip that is on its way for later, so that the server makes it next. */
    async uriOf(audioPath: string): Promise<string> {
      const uri = await files.uriOf(await copyOf(audioPath, audioPath));
      if (uri) return uri;
      // The next try downloads it again.
      index = undefined;
      throw new Error("The clip was removed");
    },
    async keepOnly(audioPaths: string[]) {
      const kept = new Set(audioPaths.map(stemOfPath));
      for (const name of await files.names()) {
        if (!name.startsWith(PREFIX) || kept.has(stemOfName(name))) continue;
        index?.delete(stemOfName(name));
        await files.remove(name);
      }
    },
  };
}
