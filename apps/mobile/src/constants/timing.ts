/** How long a call may take before the app offers a retry. */
export const REQUEST_TIMEOUT_MS = 15_000;
export const TOAST_MS = 4000;
export const UNDO_TOAST_MS = 10_000;
export const FLASH_MS = 1800;

/** After many failures at its address, a sign-in waits its turn behind the whole class's. */
export const SIGN_IN_TIMEOUT_MS = 60_000;
