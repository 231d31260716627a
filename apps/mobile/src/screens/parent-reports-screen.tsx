import { i18n } from "@lingui/core";
import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { Platform } from "react-native";
import { ParentReportCard } from "@/components/parent-report/parent-report-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { RangeField } from "@/components/shared/range-field";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useDayRange } from "@/hooks/use-day-range";
import { useParentReports } from "@/hooks/use-parent-reports";
import { useRefresh } from "@/hooks/use-refresh";
import { LANGUAGES } from "@/services/language/catalogues";
import { languageName } from "@/services/language/languages";
import { showFailure } from "@/stores/toast-store";
import type { StackProps } from "@/types/navigation";

export function ParentReportsScreen({ route }: StackProps<"ParentReports">) {
  const { classId, studentId, from, to } = route.params;
  const [range, setRange] = useDayRange(from && to ? { from, to } : undefined);
  const [language, setLanguage] = useState(i18n.locale);
  const { fetched, print, save, draftKeyOf } = useParentReports(classId, { ...range, studentId });
  const reports = fetched.data?.reports ?? [];
  const printing = useRefresh(() => print(studentId, language).catch(showFailure));
  const pages = reports.length;
  const printLabel =
    Platform.OS === "web"
      ? plural(pages, { one: "Print or save as PDF", other: "Print or save # pages as PDF" })
      : plural(pages, { one: "Share as PDF", other: "Share # pages as PDF" });

  return (
    <Screen
      header={<ScreenHeader back title={t`Parent reports`} subtitle={reports[0]?.className} />}
      footer={
        pages > 0 && (
          <Button
            icon="print-outline"
            label={printLabel}
            onPress={printing.refresh}
            busy={printing.refreshing}
          />
        )
      }
    >
      <RangeField value={range} onChange={setRange} />
      <Text variant="label">{t`Language of the report`}</Text>
      <SegmentedControl
        label={t`Language of the report`}
        options={LANGUAGES.map((value) => ({ value, label: languageName(value) }))}
        value={language}
        onChange={setLanguage}
      />
      <FetchedView fetched={fetched}>
        {() =>
          pages === 0 ? (
            <EmptyState icon="people-outline" title={t`No students in this class yet`} />
          ) : (
            reports.map((report) => (
              <ParentReportCard
                key={report.student.id}
                report={report}
                draftKey={draftKeyOf(report.student.id)}
                onSave={save}
                onPrint={pages > 1 ? () => print(report.student.id, language) : undefined}
              />
            ))
          )
        }
      </FetchedView>
    </Screen>
  );
}
