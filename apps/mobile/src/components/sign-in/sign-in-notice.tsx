import { Banner } from "@/components/ui/banner";
import { signIn } from "@/constants/wording/account";
import { common } from "@/constants/wording/common";
import { failureMessage, type ApiError } from "@/services/api/api-error";
import { useSessionStore } from "@/stores/session-store";

const MINUTE_MS = 60_000;

interface SignInNoticeProps {
  failure: ApiError | undefined;
  onRetry: () => void;
}

/** Why the last try failed or, before any try, why the last sign-in ended. */
export function SignInNotice({ failure, onRetry }: SignInNoticeProps) {
  const ended = useSessionStore((state) => state.ended);
  if (!failure) {
    if (ended === "inactive") return <Banner tone="danger" message={signIn.inactive} />;
    return (
      ended && <Banner tone="info" icon="information-circle-outline" message={signIn.expired} />
    );
  }
  const { kind, status, retryAfterMs = MINUTE_MS } = failure;
  if (status === 403) return <Banner tone="danger" message={signIn.inactive} />;
  if (status === 429) {
    return (
      <Banner icon="time-outline" message={signIn.throttled(Math.ceil(retryAfterMs / MINUTE_MS))} />
    );
  }
  if (kind === "refused") return <Banner tone="danger" message={signIn.incorrect} />;
  const action = { label: common.retry, onPress: onRetry };
  return kind === "offline" ? (
    <Banner icon="cloud-offline-outline" message={signIn.offline} action={action} />
  ) : (
    <Banner message={failureMessage(failure)} action={action} />
  );
}
