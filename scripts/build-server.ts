import { build } from "esbuild";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import manifest from "../package.json";
import { licenceNotices } from "./licence-notices";

const source = "apps/server/src";
const workers = readdirSync(source, { recursive: true, encoding: "utf8" }).filter((file) =>
  file.endsWith("-worker.ts"),
);

const { metafile } = await build({
  entryPoints: ["cli.ts", ...workers].map((file) => join(source, file)),
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  metafile: true,
  // Each command loads only its own code and libraries.
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // Bundled libraries load twice as fast. Those with binaries or workers of their own stay out.
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS still asks for Node's own modules by `require`.
  banner: {
    js: `import { createRequire as requireFor } from "node:module";
const require = requireFor(import.meta.url);`,
  },
});

writeFileSync("dist/library-licences.txt", licenceNotices(Object.keys(metafile.inputs)));

// Chunks are named by their content, so an earlier build's would end up in the package.
for (const file of readdirSync("dist")) {
  if (file.endsWith(".js") && !metafile.outputs[`dist/${file}`]) rmSync(join("dist", file));
}
