// What scripts/build-console.ts supplies.

declare const LANGUAGES: string[];
/** The character of each icon that the source names. */
declare const ICONS: Record<string, string>;

declare module "*.css";
