import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import subsetFont from "subset-font";
import { APP_FOLDER } from "../expo";
import { digest, filesUnder } from "../files";

const glyphs: Record<string, number> = createRequire(import.meta.url)(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json",
);

/** Every string in a folder's source that names an icon, with that icon's character. */
export function iconsNamedIn(folder: string): Record<string, string> {
  const source = filesUnder(folder)
    .filter((file) => !/\.test\.|[\\/]testing[\\/]/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join();
  const used = Object.entries(glyphs).filter(([name]) => source.includes(`"${name}"`));
  return Object.fromEntries(used.map(([name, code]) => [name, String.fromCodePoint(code)]));
}

/** Cuts Ionicons down to the icons in use, under a name that changes when they do. */
export async function trimIconFont(outDir: string): Promise<void> {
  const files = filesUnder(outDir);
  const [font, ...otherFonts] = files.filter((file) => /\.(ttf|otf)$/.test(file));
  if (!font || otherFonts.length > 0)
    throw new Error("The web build must hold Ionicons and no other font");

  const characters = Object.values(iconsNamedIn(join(APP_FOLDER, "src"))).join("");
  const trimmed = await subsetFont(readFileSync(font), characters, { targetFormat: "sfnt" });
  const name = `Ionicons.${digest(trimmed)}.ttf`;
  rmSync(font);
  writeFileSync(join(dirname(font), name), trimmed);
  for (const script of files.filter((file) => file.endsWith(".js"))) {
    writeFileSync(script, readFileSync(script, "utf8").replaceAll(basename(font), name));
  }
}
