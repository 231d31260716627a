import { createContext, use } from "react";
import { palettes, type Palette, type Scheme } from "@/constants/theme";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => use(SchemeContext);

/** Raw colours, for what takes no class name: icons, SVG and other libraries' themes. */
export const useColors = (): Palette => palettes[useScheme()];
