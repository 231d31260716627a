import { t } from "@lingui/core/macro";
import { LinkPill } from "@/components/classes/link-pill";
import { ReportBody } from "@/components/report/report-body";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useLiveFetched } from "@/hooks/use-live-fetched";
import { fetchReport } from "@/services/classes/teacher-api";
import { useClassesStore } from "@/stores/classes-store";
import type { StackProps } from "@/types/navigation";

export function StudentReportScreen({ route }: StackProps<"StudentReport">) {
  const { studentId } = route.params;
  const fetched = useLiveFetched(studentId, { studentId }, (api, pageCount) =>
    fetchReport(api, studentId, pageCount),
  );
  const { data, error, refresh, refreshing, showMore } = fetched;
  const knownName = useClassesStore(
    ({ classes }) =>
      classes?.flatMap((each) => each.students).find((each) => each.id === studentId)?.displayName,
  );
  const title = data?.student.displayName ?? knownName ?? t`Student report`;
  return (
    <Screen
      wide
      header={<ScreenHeader back title={title} pill={data && !error && <LinkPill />} />}
      onRefresh={refresh}
      refreshing={refreshing}
    >
      <FetchedView fetched={fetched}>
        {(report) => (
          <ReportBody
            report={report}
            more={report.hasMore ? { busy: refreshing, onPress: showMore } : undefined}
          />
        )}
      </FetchedView>
    </Screen>
  );
}
