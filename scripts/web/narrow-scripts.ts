import { readFileSync } from "node:fs";
import { filesUnder } from "../files";

/**
 * One character past Latin-1 makes a browser hold a whole script at two bytes a character, which
 * slows every start. The minifier escapes them, except in `String.raw`.
 */
export function requireNarrowScripts(outDir: string): void {
  for (const file of filesUnder(outDir).filter((name) => name.endsWith(".js"))) {
    const wide = /[\u0100-\uffff]+/.exec(readFileSync(file, "utf8"));
    if (wide) throw new Error(`${file} holds "${wide[0]}". Move that into a plain string.`);
  }
}
