import { EmptyState } from "@/components/shared/empty-state";
import { classOptions, classView, home } from "@/constants/wording/classes";
import { useOpenAssign } from "@/hooks/use-open-assign";
import type { LiveClass, Scope } from "@/types/classes";

/** Says why no student has work in this scope. */
export function EmptyScope({ liveClass, scope }: { liveClass: LiveClass; scope: Scope }) {
  const openAssign = useOpenAssign(liveClass.id);
  if (liveClass.students.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={home.noStudents}
        message={classView.noStudentsAdvice}
      />
    );
  }
  if (scope === "today") {
    return (
      <EmptyState
        icon="today-outline"
        title={home.nothingDue}
        message={classView.nothingDueAdvice}
        action={{ label: classOptions.assign, onPress: openAssign }}
      />
    );
  }
  return scope === "overdue" ? (
    <EmptyState
      icon="checkmark-done"
      tone="done"
      title={classView.nothingOverdue}
      message={classView.nothingOverdueAdvice}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={classView.nobodyAssigned}
      message={classView.nobodyAssignedAdvice}
    />
  );
}
