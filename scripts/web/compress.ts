import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { digest } from "../files";

const CACHE = ".cache/brotli";
const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;

/** Brotli's best takes seconds on the main bundle, so an unchanged file reuses its last result. */
async function cachedBrotli(bytes: Buffer): Promise<Buffer> {
  const cached = join(CACHE, digest(bytes));
  return readFile(cached).catch(async () => {
    const compressed = await promisify(brotliCompress)(bytes);
    await mkdir(CACHE, { recursive: true });
    await writeFile(cached, compressed);
    return compressed;
  });
}

/** Writes `.br` and `.gz` beside the file. Returns the bytes that a browser gets by each. */
export async function precompress(file: string): Promise<{ br: number; gz: number }> {
  const bytes = await readFile(file);
  if (!COMPRESSIBLE.test(file)) return { br: bytes.length, gz: bytes.length };
  const [br, gz] = await Promise.all([cachedBrotli(bytes), promisify(gzip)(bytes, { level: 9 })]);
  await Promise.all([writeFile(`${file}.br`, br), writeFile(`${file}.gz`, gz)]);
  return { br: br.length, gz: gz.length };
}
