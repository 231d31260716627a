import { isNamedScope } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import type { Figures, Scope } from "@/types/classes";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";

const MOST_TITLES = 2;

/** A scope's name, and the line beneath it. */
export function nameScope(scope: Scope, assignments: Figures["assignments"] = []) {
  if (isNamedScope(scope)) {
    const titles = assignments.map((assignment) => assignment.title);
    return {
      title: scope === "today" ? t`Due today` : t`Overdue`,
      detail:
        titles.length > MOST_TITLES
          ? plural({ assignments: titles.length }, { one: "# assignment", other: "# assignments" })
          : dotted(...titles),
    };
  }
  const [assignment] = assignments;
  if (!assignment) return { title: t`Assignment`, detail: "" };
  return {
    title: assignment.title,
    detail: dotted(t`Due ${{ day: formatDay(assignment.dueDate) }}`, assignment.textbookTitle),
  };
}
