import type { ReactNode } from "react";
import { EmptyState } from "@/components/shared/empty-state";
import { FailureState } from "@/components/shared/failure-state";
import { LoadingState } from "@/components/shared/loading-state";
import { home } from "@/constants/wording/classes";
import { refreshClasses, useClassesStore } from "@/stores/classes-store";

export function ClassesPlaceholder() {
  const failure = useClassesStore((state) => state.failure);
  const refreshing = useClassesStore((state) => state.refreshing);
  if (!failure) return <LoadingState />;
  return <FailureState error={failure} onRetry={refreshClasses} retrying={refreshing} />;
}

/** Shows its children once the teacher is known to have a class. */
export function WithClasses({ children }: { children: ReactNode }) {
  const classCount = useClassesStore((state) => state.classes?.length);
  if (classCount === undefined) return <ClassesPlaceholder />;
  if (classCount > 0) return children;
  return <EmptyState icon="people-outline" title={home.noClasses} message={home.noClassesAdvice} />;
}
