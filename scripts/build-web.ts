import { build } from "esbuild";
import { rmSync } from "node:fs";
import { join, relative, resolve, sep } from "node:path";
import { APP_FOLDER, exportApp } from "./expo";
import { digestOfContents, filesUnder } from "./files";
import { precompress } from "./web/compress";
import { addIconFont } from "./web/icon-font";
import { requireNarrowScripts } from "./web/narrow-scripts";
import { addStartScript } from "./web/start-script";

/** For all that a first visit fetches, the service worker's lazy chunks included. */
const FIRST_LOAD_BYTES = 1_000_000;

const outDir = resolve(process.argv[2] ?? "dist/web");

async function writeServiceWorker() {
  const files = filesUnder(outDir);
  const id = digestOfContents(files);
  const paths = files
    .map((file) => `/${relative(outDir, file).replaceAll(sep, "/")}`)
    .filter((path) => /^\/(_expo|assets)\//.test(path));
  await build({
    entryPoints: [join(APP_FOLDER, "service-worker/index.ts")],
    outfile: join(outDir, "service-worker.js"),
    format: "iife",
    minify: true,
    define: { BUILD: JSON.stringify({ id, files: paths }) },
  });
}

await exportApp(outDir, ["-p", "web"]);
rmSync(join(outDir, "metadata.json"));
requireNarrowScripts(outDir);
await addIconFont(outDir);
await addStartScript(outDir);
await writeServiceWorker();

const sizes = await Promise.all(filesUnder(outDir).map(precompress));
const total = (encoding: "br" | "gz") => sizes.reduce((sum, size) => sum + size[encoding], 0);
const kilobytes = (bytes: number) => `${Math.round(bytes / 1000)} kB`;
console.log(
  `First load: ${kilobytes(total("br"))} with Brotli, ${kilobytes(total("gz"))} with gzip`,
);
if (total("gz") > FIRST_LOAD_BYTES) {
  throw new Error(`The first load is over its budget of ${kilobytes(FIRST_LOAD_BYTES)}`);
}
