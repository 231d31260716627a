export * from "./api";
export * from "./class-progress";
export * from "./collections";
export * from "./days";
export * from "./limits";
export * from "./percent";
export * from "./progress";
export * from "./scoring";
export * from "./spreadsheet";
export * from "./teaching";
export * from "./text/align";
export * from "./text/blanks";
export * from "./text/normalise";
export * from "./text/segments";
export * from "./text/words";
export * from "./totals";
// Types only: the zod values are at `@english-homework/core/schemas`, off the app's first load.
export type * from "./schemas";
