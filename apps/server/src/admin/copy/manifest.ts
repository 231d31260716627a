import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { AdminError } from "../admin-error";

const MANIFEST = "backup.json";

const checksumSchema = z.object({ size: z.number(), sha256: z.string() });
export type Checksum = z.infer<typeof checksumSchema>;

const firstVersion = z.object({
  version: z.literal(1),
  createdAt: z.string(),
  databaseSha256: z.string(),
  /** Files that the server itself had lost. */
  missingFiles: z.array(z.string()),
});
const secondVersion = firstVersion.extend({
  version: z.literal(2),
  files: z.record(z.string(), checksumSchema),
});
const manifestSchema = z.discriminatedUnion("version", [firstVersion, secondVersion]);
export type Manifest = z.infer<typeof manifestSchema>;

export const isFinishedBackup = (folder: string) => existsSync(join(folder, MANIFEST));

/** Written last and whole, so that a backup without it is known to be unfinished. */
export async function writeManifest(folder: string, manifest: z.infer<typeof secondVersion>) {
  const path = join(folder, MANIFEST);
  await writeFile(`${path}.part`, JSON.stringify(manifest, null, 2), { flush: true });
  await rename(`${path}.part`, path);
}

export async function readManifest(folder: string): Promise<Manifest> {
  if (!isFinishedBackup(folder)) {
    throw new AdminError(`${folder} is not a finished backup: it has no ${MANIFEST}.`);
  }
  const path = join(folder, MANIFEST);
  return readFile(path, "utf8")
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new AdminError(`${path} is damaged, or was written by a later release.`);
    });
}

export async function checksumOf(
  parts: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<Checksum> {
  const hash = createHash("sha256");
  let size = 0;
  for await (const part of parts) {
    hash.update(part);
    size += part.length;
  }
  return { size, sha256: hash.digest("hex") };
}
