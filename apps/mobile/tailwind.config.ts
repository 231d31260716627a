import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import { WEB_FONT_STACK, palettes } from "./src/constants/theme";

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
      fontFamily: { sans: WEB_FONT_STACK },
      fontSize: { caption: ["0.8125rem", "1.125rem"] },
      maxWidth: { column: "640px", wide: "1200px" },
      minHeight: { touch: "48px", control: "52px" },
      minWidth: { touch: "48px" },
    },
  },
} satisfies Config;
