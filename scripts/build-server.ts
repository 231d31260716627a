import { build } from "esbuild";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import manifest from "../package.json";

const source = "apps/server/src";
const workers = readdirSync(source, { recursive: true, encoding: "utf8" }).filter((file) =>
  file.endsWith("-worker.ts"),
);

await build({
  entryPoints: ["cli.ts", ...workers].map((file) => join(source, file)),
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  // Each command loads only its own code and libraries.
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: Object.keys(manifest.dependencies),
});
