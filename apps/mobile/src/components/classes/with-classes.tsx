import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/shared/empty-state";
import { PendingState } from "@/components/shared/pending-state";
import { refreshClasses, useClassesStore } from "@/stores/classes-store";

export function ClassesPlaceholder() {
  const failure = useClassesStore((state) => state.failure);
  const refreshing = useClassesStore((state) => state.refreshing);
  return <PendingState error={failure} refresh={refreshClasses} refreshing={refreshing} />;
}

/** Shows its children once the teacher is known to have a class. */
export function WithClasses({ children }: { children: ReactNode }) {
  const classCount = useClassesStore((state) => state.classes?.length);
  if (classCount === undefined) return <ClassesPlaceholder />;
  if (classCount > 0) return children;
  return (
    <EmptyState
      icon="people-outline"
      title={t`No classes yet`}
      message={t`Ask your academy to add you to a class. It will appear here by itself.`}
    />
  );
}
