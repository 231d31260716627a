import { createStore, del, get, keys, set } from "idb-keyval";
import type { AudioFiles } from "@/types/audio";
import { mediaTypeOf } from "@/utils/audio-formats";

const sounds = createStore("english-homework-audio", "sounds");
const objectUrls = new Map<string, string>();

export function audioFiles(userId: string): AudioFiles {
  const prefix = `${userId}/`;

  // Bytes are stored and not a Blob, which Safari refuses in a private window.
  async function read(name: string) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(prefix + name, sounds);
    return bytes && new File([bytes], name, { type: mediaTypeOf(name) });
  }

  function forgetUrl(name: string) {
    URL.revokeObjectURL(objectUrls.get(prefix + name) ?? "");
    objectUrls.delete(prefix + name);
  }

  const files: AudioFiles = {
    async save(name, bytes) {
      await set(prefix + name, bytes, sounds);
      forgetUrl(name);
    },
    async keep(name, sourceUri) {
      const source = await fetch(sourceUri);
      await files.save(name, new Uint8Array(await source.arrayBuffer()));
    },
    async uriOf(name) {
      const file = await read(name);
      if (!file) return null;
      const url = objectUrls.get(prefix + name) ?? URL.createObjectURL(file);
      objectUrls.set(prefix + name, url);
      return url;
    },
    async uploadPart(name) {
      const file = await read(name);
      if (!file) throw new Error(`No sound named ${name}`);
      return file;
    },
    async names() {
      const stored = await keys<string>(sounds);
      return stored.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async remove(name) {
      await del(prefix + name, sounds);
      forgetUrl(name);
    },
    async wipe() {
      await Promise.all((await files.names()).map(files.remove));
    },
  };
  return files;
}
