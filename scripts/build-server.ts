import { build } from "esbuild";
import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import manifest from "../package.json";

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
  external: Object.keys(manifest.dependencies),
});

// Chunks are named by their content, so an earlier build's would end up in the package.
for (const file of readdirSync("dist")) {
  if (file.endsWith(".js") && !metafile.outputs[`dist/${file}`]) rmSync(join("dist", file));
}
