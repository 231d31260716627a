import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import subsetFont from "subset-font";
import { APP_FOLDER } from "../expo";
import { digest, filesUnder } from "../files";
import { editPage } from "./edit-page";

const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const require = createRequire(import.meta.url);
const glyphs: Record<string, number> = require(`${ICONS}/glyphmaps/Ionicons.json`);
const ICON_FONT = require.resolve(`${ICONS}/Fonts/Ionicons.ttf`);

/** Every string in a folder's source that names an icon, with that icon's character. */
export function iconsNamedIn(folder: string): Record<string, string> {
  const source = filesUnder(folder)
    .filter((file) => !/\.test\.|[\\/]testing[\\/]/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join();
  const used = Object.entries(glyphs).filter(([name]) => source.includes(`"${name}"`));
  return Object.fromEntries(used.map(([name, code]) => [name, String.fromCodePoint(code)]));
}

/** Adds Ionicons to the page, cut down to the icons in use, under a name that changes when they do. */
export async function addIconFont(outDir: string): Promise<void> {
  const characters = Object.values(iconsNamedIn(join(APP_FOLDER, "src"))).join("");
  const font = await subsetFont(readFileSync(ICON_FONT), characters, { targetFormat: "sfnt" });
  const path = `/assets/icons.${digest(font)}.ttf`;
  writeFileSync(join(outDir, path), font);
  const tags =
    `<link rel="preload" as="font" href="${path}" crossorigin>` +
    `<style>@font-face { font-family: ionicons; font-display: block; src: url(${path}) }</style>`;
  editPage(outDir, (html) => html.replace("</head>", `${tags}</head>`));
}
