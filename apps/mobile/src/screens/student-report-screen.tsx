import { fullName } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { LinkPill } from "@/components/classes/link-pill";
import { ReportBody } from "@/components/report/report-body";
import { FetchedView } from "@/components/shared/fetched-view";
import { RangeField } from "@/components/shared/range-field";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApiPages } from "@/hooks/use-api-pages";
import { useDayRange } from "@/hooks/use-day-range";
import { useClassesStore } from "@/stores/classes-store";
import type { StackProps } from "@/types/navigation";

const ASSIGNMENTS_A_PAGE = 5;

export function StudentReportScreen({ route, navigation }: StackProps<"StudentReport">) {
  const { studentId } = route.params;
  const [range, setRange] = useDayRange();
  const fetched = useApiPages("GET /students/:id/report", {
    params: { id: studentId },
    query: range,
    staleOn: { studentId },
    pageSize: ASSIGNMENTS_A_PAGE,
    listOf: (report) => report.assignments,
  });
  const { data, error, refresh, refreshing, more } = fetched;
  const known = useClassesStore(({ classes }) =>
    classes?.flatMap((each) => each.students).find((each) => each.id === studentId),
  );
  const student = data?.first.student ?? known;
  const title = student ? fullName(student) : t`Student report`;
  const classId = data?.first.classId;
  const forParents = classId && (
    <IconButton
      icon="document-text-outline"
      label={t`Report for parents`}
      onPress={() => navigation.navigate("ParentReports", { classId, studentId, ...range })}
    />
  );
  return (
    <Screen
      wide
      header={
        <ScreenHeader
          back
          title={title}
          actions={forParents}
          pill={data && !error && <LinkPill />}
        />
      }
      onRefresh={refresh}
      refreshing={refreshing}
    >
      <RangeField value={range} onChange={setRange} />
      <FetchedView fetched={fetched}>
        {({ first, items }) => <ReportBody report={{ ...first, assignments: items }} more={more} />}
      </FetchedView>
    </Screen>
  );
}
