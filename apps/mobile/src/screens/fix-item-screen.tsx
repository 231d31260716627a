import { t } from "@lingui/core/macro";
import { FixForm } from "@/components/corrections/fix-form";
import { NoAccessState } from "@/components/shared/failure-state";
import { PendingState } from "@/components/shared/pending-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApi } from "@/hooks/use-fetched";
import type { StackProps } from "@/types/navigation";

export function FixItemScreen({ route }: StackProps<"FixItem">) {
  const { assignmentId, itemId } = route.params;
  const { data, ...pending } = useApi("GET /assignments/:id/items", {
    params: { id: assignmentId },
  });
  const item = data && [...data.words, ...data.sentences].find(({ id }) => id === itemId);
  const header = <ScreenHeader back title={t`Fix the textbook`} subtitle={data?.title} />;

  if (item) return <FixForm key={item.id} item={item} header={header} />;
  return (
    <Screen header={header}>{data ? <NoAccessState /> : <PendingState {...pending} />}</Screen>
  );
}
