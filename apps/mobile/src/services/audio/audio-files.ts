import { Directory, File, Paths } from "expo-file-system";
import { deviceNameOf } from "@/services/server-address";
import type { AudioFiles } from "@/types/audio";
import { mediaTypeOf } from "@/utils/audio-formats";

/** A file is written under this name and then moved, so that a kill never leaves half a sound. */
const PARTIAL = "partial_";

export function audioFiles(userId: string): AudioFiles {
  // Not the cache folder: the system may empty that while the phone is offline.
  const folder = new Directory(Paths.document, "audio", deviceNameOf(userId));

  async function place(name: string, write: (file: File) => void | Promise<void>) {
    folder.create({ intermediates: true, idempotent: true });
    const partial = new File(folder, PARTIAL + name);
    await write(partial);
    await partial.move(new File(folder, name), { overwrite: true });
  }

  return {
    save: (name, bytes) => place(name, (file) => file.write(bytes)),
    keep: (name, sourceUri) =>
      place(name, (file) => new File(sourceUri).copy(file, { overwrite: true })),
    async uriOf(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    async uploadPart(name) {
      // React Native's FormData reads a file from this shape, which the DOM's types don't know.
      return { uri: new File(folder, name).uri, name, type: mediaTypeOf(name) } as unknown as Blob;
    },
    async names() {
      const entries = folder.exists ? folder.list() : [];
      return entries.map((entry) => entry.name).filter((name) => !name.startsWith(PARTIAL));
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async wipe() {
      if (folder.exists) folder.delete();
    },
  };
}
