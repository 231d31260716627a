import { t } from "@lingui/core/macro";
import { sentenceFor } from "./failure-wording";

export const ACCOUNT_ERASED = "account_erased";

export type FailureKind =
  /** The server could not be reached. */
  | "offline"
  | "timeout"
  /** 403 or 404. */
  | "noAccess"
  /** Any other 4xx: the same request will fail again, and `code` says why. */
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
  const { kind, code } = toApiError(error);
  const advice = t`Check your connection and try again.`;
  if (kind === "offline") return { title: t`You are offline`, advice };
  if (kind === "timeout") return { title: t`This is taking too long`, advice };
  if (kind === "noAccess")
    return { title: t`No access`, advice: t`It may have been removed, or it is not yours.` };
  return {
    title: t`Something went wrong`,
    advice: sentenceFor(code) ?? t`Try again in a moment.`,
  };
}

/** One line for a toast or banner. */
export function failureMessage(error: unknown): string {
  const { kind, code } = toApiError(error);
  const { title, advice } = explainFailure(error);
  return sentenceFor(code) ?? (kind === "noAccess" ? title : t`${title}. ${advice}`);
}
