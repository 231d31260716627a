import axios from "axios";

const TIMEOUT_MS = 8000;

/** Null if nothing answers in time. */
export const askHealth = (url: string) =>
  axios.get<{ status?: string }>(`${url}/health`, { timeout: TIMEOUT_MS }).catch(() => null);
