export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
/** Rows times columns, up to the farthest cell of each sheet that holds anything. */
export const MAX_WORKBOOK_CELLS = 20_000_000;
export const MAX_ROWS = 100_000;
export const MAX_ROWS_ABOVE_HEADER = 30;
export const MAX_CLIP_BYTES = 20 * MEGABYTE;
