import { failures } from "@/constants/wording/common";

export type FailureKind =
  /** The server could not be reached. */
  | "offline"
  | "timeout"
  /** 403 or 404. */
  | "noAccess"
  /** Any other 4xx: the same request will fail again, and `message` says why. */
  | "refused"
  /** 429 or 5xx. */
  | "retryable"
  /** The user's session closed. Show nothing and keep what is queued. */
  | "dropped";

interface FailureDetails {
  status?: number;
  code?: string;
  message?: string;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly status?: number;
  /** The server's own code. A reply from a proxy has none. */
  readonly code?: string;
  readonly retryAfterMs?: number;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(details.message ?? kind);
    this.name = "ApiError";
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.retryAfterMs = details.retryAfterMs;
  }
}

/** Whatever was thrown, as an ApiError. A fault of the app's own counts as retryable. */
export const toApiError = (error: unknown): ApiError =>
  error instanceof ApiError ? error : new ApiError("retryable", { message: String(error) });

/** After these, the next request would fare no better. */
export const isLinkDown = (error: unknown): boolean =>
  ["offline", "timeout", "dropped"].includes(toApiError(error).kind);

export function explainFailure(error: unknown): { title: string; advice: string } {
  const { kind, code, message } = toApiError(error);
  if (kind === "offline" || kind === "timeout" || kind === "noAccess") return failures[kind];
  return kind === "refused" && code
    ? { ...failures.unexpected, advice: message }
    : failures.unexpected;
}

/** One line for a toast or banner. */
export function failureMessage(error: unknown): string {
  const { title, advice } = explainFailure(error);
  return toApiError(error).kind === "noAccess" ? title : `${title}. ${advice}`;
}
