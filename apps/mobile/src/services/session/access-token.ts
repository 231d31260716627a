import type { Session } from "@english-homework/core";
import { ACCOUNT_ERASED, ApiError, toApiError } from "@/services/api/api-error";
import { callPublic } from "@/services/api/http";
import { readSignIn, withSignInLock, writeSignIn } from "./saved-sign-in";
import { tokenStorage } from "./token-storage";

export type EndReason = "expired" | "inactive" | "erased";

export interface AccessToken {
  current(): string;
  /** Replaces a token that the server turned down. All who meet the same one share one refresh. */
  renew(rejected: string): Promise<void>;
}

export function createAccessToken(
  signIn: Session,
  closed: AbortSignal,
  onRefused: (reason: EndReason) => void,
): AccessToken {
  let { accessToken } = signIn;
  let renewal: Promise<void> | undefined;

  function end(reason: EndReason): never {
    if (!closed.aborted) onRefused(reason);
    throw new ApiError("dropped");
  }

  async function refresh(): Promise<void> {
    // Another tab may have moved the refresh token on, or signed someone else in.
    const saved = await readSignIn();
    if (saved?.user.id !== signIn.user.id) end("expired");
    try {
      const body = { refreshToken: saved.refreshToken };
      const renewed = await callPublic("POST /auth/refresh", { body, signal: closed });
      await writeSignIn(renewed);
      accessToken = renewed.accessToken;
    } catch (error) {
      const { kind, status, code } = toApiError(error);
      // Its sign-in goes with the rest of its data.
      if (code === ACCOUNT_ERASED) end("erased");
      if (code && (status === 401 || status === 403)) {
        await tokenStorage.clear();
        end(status === 403 ? "inactive" : "expired");
      }
      // Whatever else befell the refresh says nothing about the request that waits for it.
      throw kind === "refused" || kind === "noAccess"
        ? new ApiError("retryable")
        : toApiError(error);
    }
  }

  return {
    current: () => accessToken,
    async renew(rejected) {
      if (rejected !== accessToken) return;
      renewal ??= withSignInLock(refresh).finally(() => (renewal = undefined));
      await renewal;
    },
  };
}
