import { groupBy, type Assignment, type ClassPlans } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { EmptyState } from "@/components/shared/empty-state";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useOpenAssign } from "@/hooks/use-open-assign";
import { formatDay } from "@/utils/dates";
import { formatWeekdays } from "@/utils/planning/weekdays";
import { activityName, dotted, formatList } from "@/utils/wording";
import { AssignmentSheet } from "./assignment-sheet";
import { RestOfPlan } from "./rest-of-plan";

/** The class's coming homework: each plan's lessons together, then what was assigned singly. */
export function PlannedList({ classId, plans }: { classId: string; plans: ClassPlans }) {
  const { upcoming } = plans;
  const openAssign = useOpenAssign(classId);
  const [openId, setOpenId] = useState<string>();
  const close = () => setOpenId(undefined);
  if (upcoming.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t`Nothing is planned`}
        message={t`Assign a run of units to plan the coming weeks at once.`}
        action={{ label: t`Assign homework`, onPress: openAssign }}
      />
    );
  }

  const planOf = (assignment: Assignment) => plans.plans.find(({ id }) => id === assignment.planId);
  const open = upcoming.find(({ id }) => id === openId);
  const openPlan = open && planOf(open);
  return (
    <>
      {plans.plans.length > 0 && (
        <Text variant="caption">{t`Choose a lesson to shift or withdraw it with those after it.`}</Text>
      )}
      {[...groupBy(upcoming, planOf)].map(([plan, lessons]) => (
        <RowGroup
          key={plan?.id ?? ""}
          title={
            plan
              ? dotted(lessons[0].textbookTitle, formatWeekdays(plan.weekdays))
              : t`Single assignments`
          }
        >
          {lessons.map(({ id, title, dueDate, activityTypes, closed }) => (
            <Row
              key={id}
              label={formatDay(dueDate)}
              value={title}
              detail={dotted(
                closed && t`Closed`,
                !plan && formatList(activityTypes.map((type) => activityName(type))),
              )}
              onPress={() => setOpenId(id)}
            />
          ))}
        </RowGroup>
      ))}
      {open && (
        <AssignmentSheet assignment={open} among={upcoming} onClose={close}>
          {openPlan && (
            <RestOfPlan
              plan={openPlan}
              rest={upcoming
                .slice(upcoming.indexOf(open))
                .filter((one) => planOf(one) === openPlan)}
              onDone={close}
            />
          )}
        </AssignmentSheet>
      )}
    </>
  );
}
