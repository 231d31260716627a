import { isNamedScope } from "@english-homework/core";
import { scopes } from "@/constants/wording/classes";
import { dotted } from "@/constants/wording/common";
import type { Figures, Scope } from "@/types/classes";
import { formatDay } from "@/utils/dates";

const MOST_TITLES = 2;

/** A scope's name, and the line beneath it. */
export function nameScope(scope: Scope, assignments: Figures["assignments"] = []) {
  if (isNamedScope(scope)) {
    const titles = assignments.map((assignment) => assignment.title);
    return {
      title: scopes[scope],
      detail: titles.length > MOST_TITLES ? scopes.several(titles.length) : dotted(...titles),
    };
  }
  const [assignment] = assignments;
  if (!assignment) return { title: scopes.assignment, detail: "" };
  return {
    title: assignment.title,
    detail: dotted(scopes.due(formatDay(assignment.dueDate)), assignment.textbookTitle),
  };
}
