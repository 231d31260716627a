import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Plugin } from "esbuild";
import subsetFont from "subset-font";
import { palettes, WEB_FONT_STACK, type Scheme } from "../../apps/mobile/src/constants/theme";

const ICON_FONT = createRequire(import.meta.url).resolve(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf",
);

function variablesOf(scheme: Scheme): string {
  const colors = Object.entries(palettes[scheme]).map(([token, color]) => `--${token}: ${color};`);
  return `color-scheme: ${scheme}; ${colors.join(" ")}`;
}

/** Supplies `@import "app:theme"`: the app's own colours and fonts, with only these icons. */
export const themeStyles = (iconCharacters: string): Plugin => ({
  name: "theme",
  setup(build) {
    build.onResolve({ filter: /^app:theme$/ }, ({ path }) => ({ path, namespace: "theme" }));
    build.onLoad({ filter: /./, namespace: "theme" }, async () => {
      const font = await subsetFont(readFileSync(ICON_FONT), iconCharacters, {
        targetFormat: "woff",
      });
      const contents = `
        @font-face { font-family: Ionicons; src: url(data:font/woff;base64,${font.toString("base64")}) }
        :root { --font: ${WEB_FONT_STACK.join()}; ${variablesOf("light")} }
        :root[data-theme="dark"] { ${variablesOf("dark")} }
        @media (prefers-color-scheme: dark) { :root:not([data-theme="light"]) { ${variablesOf("dark")} } }`;
      return { contents, loader: "css" };
    });
  },
});
