import { t } from "@lingui/core/macro";
import { Banner } from "@/components/ui/banner";
import {
  explainFailure,
  failureMessage,
  toApiError,
  type FailureKind,
} from "@/services/api/api-error";
import type { IconName } from "@/types/icon";
import { EmptyState } from "./empty-state";

const ICONS: Partial<Record<FailureKind, IconName>> = {
  offline: "cloud-offline-outline",
  timeout: "time-outline",
  noAccess: "lock-closed-outline",
};

interface FailureProps {
  /** Whatever the API threw. */
  error: unknown;
  onRetry: () => void;
}

export function NoAccessState() {
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t`No access`}
      message={t`It may have been removed, or it is not yours.`}
    />
  );
}

/** In place of content that could not be fetched: offline, too slow, No access or a fault. */
export function FailureState({ error, onRetry, retrying }: FailureProps & { retrying?: boolean }) {
  const { kind } = toApiError(error);
  if (kind === "noAccess") return <NoAccessState />;
  const { title, advice } = explainFailure(error);
  return (
    <EmptyState
      icon={ICONS[kind] ?? "alert-circle-outline"}
      title={title}
      message={advice}
      action={{ label: t`Retry`, onPress: onRetry, busy: retrying }}
    />
  );
}

/** Above older content that is still worth showing. */
export function FailureBanner({ error, onRetry }: FailureProps) {
  return (
    <Banner
      icon={ICONS[toApiError(error).kind]}
      message={failureMessage(error)}
      action={{ label: t`Retry`, onPress: onRetry }}
    />
  );
}
