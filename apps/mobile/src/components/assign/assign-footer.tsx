import { sumOf } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { AssignFormState } from "@/hooks/use-assign-form";
import { formatDay, formatDayRange } from "@/utils/dates";
import { itemCountOf, type Repeat } from "@/utils/planning/unit-items";
import { dotted } from "@/utils/wording";

function describeRepeats([first, ...others]: Repeat[]): string | undefined {
  if (!first) return undefined;
  const { className, unit, dueDate } = first;
  return others.length === 0
    ? t`${className} already has ${{ title: unit.title }}, due ${{ day: formatDay(dueDate) }}.`
    : t`${className} already has ${{ title: unit.title }}. In all, ${{ repeats: others.length + 1 }} assignments would be repeats.`;
}

function describePlan({ chosen, choices }: AssignFormState): string | undefined {
  const { units, activityTypes, dueDates, isRun } = choices;
  const [first, last] = [dueDates[0], dueDates.at(-1)];
  if (chosen.length === 0 || !first || !last) return undefined;
  const students = sumOf(chosen, ({ size }) => size);
  const items = sumOf(activityTypes, (type) => itemCountOf(units, type));
  if (!isRun) {
    return t`${plural(items, { one: "# item", other: "# items" })} for ${plural(students, { one: "# student", other: "# students" })}`;
  }
  return dotted(
    t`${{ lessons: units.length }} lessons for ${plural(students, { one: "# student", other: "# students" })}`,
    formatDayRange(first, last).join(" – "),
  );
}

interface AssignFooterProps extends AssignFormState {
  problem: string | undefined;
  busy: boolean;
}

export function AssignFooter({ problem, busy, ...state }: AssignFooterProps) {
  // While a plan is being sent, the class may already be heard to have it.
  const warning = problem || busy ? undefined : describeRepeats(state.repeats);
  const summary = describePlan(state);
  return (
    <>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      {warning ? <Banner message={warning} /> : null}
      {summary && !problem && !warning ? (
        <Text variant="caption" className="text-center">
          {summary}
        </Text>
      ) : null}
      <Button label={warning ? t`Assign again` : t`Assign`} busy={busy} onPress={state.submit} />
    </>
  );
}
