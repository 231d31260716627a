import { fullName } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { FetchedView } from "@/components/shared/fetched-view";
import { WorkBody } from "@/components/student-work/work-body";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApi } from "@/hooks/use-fetched";
import type { StackProps } from "@/types/navigation";

export function StudentWorkScreen({ route }: StackProps<"StudentWork">) {
  const { assignmentId, studentId } = route.params;
  const fetched = useApi("GET /assignments/:id/students/:studentId", {
    params: { id: assignmentId, studentId },
    staleOn: { assignmentId, studentId },
  });
  const title = fetched.data ? fullName(fetched.data.student) : t`Homework`;
  const refresh = { onRefresh: fetched.refresh, refreshing: fetched.refreshing };
  return (
    <Screen header={<ScreenHeader back title={title} {...refresh} />} {...refresh}>
      <FetchedView fetched={fetched}>{(work) => <WorkBody work={work} />}</FetchedView>
    </Screen>
  );
}
