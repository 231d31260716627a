import { t } from "@lingui/core/macro";
import { EmptyState } from "@/components/shared/empty-state";
import { useOpenAssign } from "@/hooks/use-open-assign";
import type { LiveClass, Scope } from "@/types/classes";

/** Says why no student has work in this scope. */
export function EmptyScope({ liveClass, scope }: { liveClass: LiveClass; scope: Scope }) {
  const openAssign = useOpenAssign(liveClass.id);
  if (liveClass.students.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t`No students yet`}
        message={t`Your academy adds students to the class. They will appear here by themselves.`}
      />
    );
  }
  if (scope === "today" || scope === "next") {
    return (
      <EmptyState
        icon="today-outline"
        title={scope === "today" ? t`Nothing due today` : t`Nothing assigned after today`}
        message={t`Assign homework, or choose another assignment above.`}
        action={{ label: t`Assign homework`, onPress: openAssign }}
      />
    );
  }
  return scope === "overdue" ? (
    <EmptyState
      icon="checkmark-done"
      tone="done"
      title={t`Nothing overdue`}
      message={t`Everyone is up to date.`}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t`Nobody has this homework`}
      message={t`Its students are excused, or have left the class.`}
    />
  );
}
