import { t } from "@lingui/core/macro";
import { LinkPill } from "@/components/classes/link-pill";
import { GradebookExport } from "@/components/gradebook/gradebook-export";
import { GradebookGrid } from "@/components/gradebook/gradebook-grid";
import { FetchedView } from "@/components/shared/fetched-view";
import { RangeField } from "@/components/shared/range-field";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClassChoices } from "@/hooks/use-class-choices";
import { useDayRange } from "@/hooks/use-day-range";
import { useGradebook } from "@/hooks/use-gradebook";
import type { StackProps } from "@/types/navigation";

export function GradebookScreen({ route }: StackProps<"Gradebook">) {
  const { classId } = route.params;
  const className = useClassChoices().find(({ id }) => id === classId)?.name ?? "";
  const [range, setRange] = useDayRange();
  const fetched = useGradebook(classId, range);
  const { data, error, refresh, refreshing } = fetched;
  const header = (
    <ScreenHeader
      back
      title={t`Gradebook`}
      subtitle={className}
      pill={data && !error && <LinkPill />}
      actions={<GradebookExport {...{ classId, className, range }} disabled={!data} />}
      onRefresh={refresh}
      refreshing={refreshing}
    />
  );
  return (
    <Screen wide fixed header={header}>
      <RangeField value={range} onChange={setRange} />
      <FetchedView fetched={fetched}>
        {(gradebook) => <GradebookGrid key={range.from + range.to} gradebook={gradebook} />}
      </FetchedView>
    </Screen>
  );
}
