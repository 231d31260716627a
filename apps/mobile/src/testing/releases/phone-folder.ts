// A phone's storage as a folder: AsyncStorage and the keychain as raw strings, and its documents.
import { Directory, File, Paths } from "expo-file-system";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { asyncStorage } from "../doubles/async-storage";
import { keychain } from "../doubles/secure-store";

const STORES = { "async-storage.json": asyncStorage.values, "secure-store.json": keychain.values };

function saveDirectory(directory: Directory, path: string) {
  mkdirSync(path, { recursive: true });
  for (const entry of directory.list()) {
    if (entry instanceof Directory) saveDirectory(entry, join(path, entry.name));
    else writeFileSync(join(path, entry.name), entry.bytesSync());
  }
}

function loadDirectory(directory: Directory, path: string) {
  directory.create({ idempotent: true });
  for (const entry of readdirSync(path, { withFileTypes: true })) {
    const source = join(path, entry.name);
    if (entry.isDirectory()) loadDirectory(new Directory(directory, entry.name), source);
    else new File(directory, entry.name).write(Uint8Array.from(readFileSync(source)));
  }
}

export function savePhone(folder: string) {
  saveDirectory(Paths.document, join(folder, "documents"));
  for (const [name, values] of Object.entries(STORES)) {
    writeFileSync(join(folder, name), `${JSON.stringify(Object.fromEntries(values), null, 2)}\n`);
  }
}

export function loadPhone(folder: string) {
  loadDirectory(Paths.document, join(folder, "documents"));
  for (const [name, values] of Object.entries(STORES)) {
    const saved = JSON.parse(readFileSync(join(folder, name), "utf8"));
    for (const [key, value] of Object.entries<string>(saved)) values.set(key, value);
  }
}
