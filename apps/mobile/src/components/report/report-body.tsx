import type { StudentReport } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import type { More } from "@/hooks/use-api-pages";
import { useColumns } from "@/hooks/use-columns";
import { AssignmentScores } from "./assignment-scores";
import { HardSentences } from "./hard-sentences";
import { ReportSummary } from "./report-summary";
import { ScoreTrend } from "./score-trend";
import { SpeakingNotes } from "./speaking-notes";
import { WrongItems } from "./wrong-items";

interface ReportBodyProps {
  report: StudentReport;
  more: More | undefined;
}

export function ReportBody({ report, more }: ReportBodyProps) {
  const wide = useColumns(2) > 1;
  const flagged = report.wrongItems.filter((item) => item.flagged);
  const trend = <ScoreTrend points={report.trend} />;
  const record = (
    <>
      <ReportSummary summary={report.summary} />
      <AssignmentScores
        studentId={report.student.id}
        assignments={report.assignments}
        more={more}
      />
    </>
  );
  const toTeach = (
    <>
      <HardSentences sentences={report.hardSentences} />
      <SpeakingNotes studentId={report.student.id} />
      <WrongItems
        title={t`Recent wrong answers`}
        items={report.wrongItems.filter((item) => !item.flagged)}
      />
      {flagged.length > 0 && (
        <WrongItems
          title={t`Flagged compositions`}
          note={t`These differ from the model answer, but may still be good English.`}
          items={flagged}
        />
      )}
    </>
  );
  if (!wide) {
    return (
      <>
        {record}
        {toTeach}
        {trend}
      </>
    );
  }
  return (
    <View className="flex-row items-start gap-6">
      <View className="flex-1 gap-3">
        {record}
        {trend}
      </View>
      <View className="flex-1 gap-3">{toTeach}</View>
    </View>
  );
}
