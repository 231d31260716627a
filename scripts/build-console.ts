import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join, relative, resolve, sep } from "node:path";
import { build } from "esbuild";
import { compileCatalogues, LANGUAGES, translateMacros } from "./console/languages";
import { themeStyles } from "./console/theme";
import { filesUnder } from "./files";
import { precompress } from "./web/compress";
import { iconsNamedIn } from "./web/icon-font";

const FOLDER = resolve("apps/console");
const outDir = resolve(process.argv[2] ?? "dist/console");

const icons = iconsNamedIn(join(FOLDER, "src"));
const { metafile, outputFiles } = await build({
  entryPoints: [join(FOLDER, "src/main.tsx")],
  outdir: join(outDir, "assets"),
  entryNames: "[name]-[hash]",
  bundle: true,
  // Each language's catalogue is a chunk of its own.
  splitting: true,
  format: "esm",
  target: ["chrome100", "firefox115", "safari15.4"],
  minify: true,
  metafile: true,
  write: false,
  define: { LANGUAGES: JSON.stringify(LANGUAGES), ICONS: JSON.stringify(icons) },
  plugins: [translateMacros, compileCatalogues, themeStyles(Object.values(icons).join(""))],
});

const addressOf = (file = "") => `/admin/${relative(outDir, file).replaceAll(sep, "/")}`;
const [script, entry] =
  Object.entries(metafile.outputs).find(([, { cssBundle }]) => cssBundle) ?? [];
const page = readFileSync(join(FOLDER, "index.html"), "utf8")
  .replace("%SCRIPT%", addressOf(script))
  .replace("%STYLES%", addressOf(entry?.cssBundle));

rmSync(outDir, { recursive: true, force: true });
mkdirSync(join(outDir, "assets"), { recursive: true });
for (const { path, contents } of outputFiles) writeFileSync(path, contents);
writeFileSync(join(outDir, "index.html"), page);
await Promise.all(filesUnder(outDir).map(precompress));
