import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import defaultTheme from "tailwindcss/defaultTheme";
import { WEB_FONT_STACK, palettes } from "./src/constants/theme";

/** Gaps keep their size when a browser enlarges text, as they do on phones. */
const inPixels = (scale: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(scale).map(([step, size]) => [
      step,
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ]),
  );
const space = inPixels(defaultTheme.spacing);

export default {
  content: ["./src/{app,screens,components}/**/*.tsx"],
  presets: [nativewind],
  darkMode: "class",
  theme: {
    // Tokens only: ThemeProvider gives each variable its light or dark value.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      padding: space,
      margin: space,
      gap: space,
      borderRadius: inPixels(defaultTheme.borderRadius),
      fontFamily: { sans: WEB_FONT_STACK },
      fontSize: { caption: ["0.8125rem", "1.125rem"] },
      maxWidth: { column: "640px", wide: "1200px" },
      minHeight: { touch: "48px", control: "52px" },
      minWidth: { touch: "48px" },
    },
  },
} satisfies Config;
