/** How long a call may take before the app offers a retry. */
export const REQUEST_TIMEOUT_MS = 15_000;
export const TOAST_MS = 4000;
export const UNDO_TOAST_MS = 10_000;
export const FLASH_MS = 1800;
