import { plural, t } from "@lingui/core/macro";
import { Banner } from "@/components/ui/banner";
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
    if (ended === "inactive" || ended === "erased")
      return <Banner tone="danger" message={t`Account inactive, contact your academy`} />;
    return (
      ended && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t`Please sign in again. Your work is saved on this device.`}
        />
      )
    );
  }
  const { kind, status, retryAfterMs = MINUTE_MS } = failure;
  if (failure.code === "console_account")
    return <Banner tone="info" message={failureMessage(failure)} />;
  if (status === 403)
    return <Banner tone="danger" message={t`Account inactive, contact your academy`} />;
  if (status === 429) {
    return (
      <Banner
        icon="time-outline"
        message={plural(
          { minutes: Math.ceil(retryAfterMs / MINUTE_MS) },
          {
            one: "Too many tries. Wait # minute and try again.",
            other: "Too many tries. Wait # minutes and try again.",
          },
        )}
      />
    );
  }
  if (kind === "refused") return <Banner tone="danger" message={t`ID or password is incorrect`} />;
  const action = { label: t`Retry`, onPress: onRetry };
  return kind === "offline" ? (
    <Banner
      icon="cloud-offline-outline"
      message={t`Can't reach your academy. Check your connection.`}
      action={action}
    />
  ) : (
    <Banner message={failureMessage(failure)} action={action} />
  );
}
