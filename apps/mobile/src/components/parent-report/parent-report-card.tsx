import { fullName, MAX_PARENT_COMMENT_LENGTH, type ParentReport } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useRefresh } from "@/hooks/use-refresh";
import { setParentDraft, useCommentDraftStore } from "@/stores/comment-draft-store";
import { showFailure, showToast } from "@/stores/toast-store";
import { dotted } from "@/utils/wording";

interface ParentReportCardProps {
  report: ParentReport;
  draftKey: string;
  onSave: () => Promise<void>;
  /** Left out where this is the screen's only child. */
  onPrint?: () => Promise<void>;
}

export function ParentReportCard({ report, draftKey, onSave, onPrint }: ParentReportCardProps) {
  const { student, summary } = report;
  const { assigned, finished, onTime, averageScore } = summary;
  const name = fullName(student);
  const draft = useCommentDraftStore(({ toParents }) => toParents[draftKey]);
  const saving = useRefresh(() => onSave().then(() => showToast(t`Comment saved.`), showFailure));
  const printing = useRefresh(async () => onPrint?.().catch(showFailure));
  return (
    <Card className="gap-3" testID="parent-report">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" heading={2}>
            {name}
          </Text>
          <Text variant="caption">
            {dotted(
              t`${finished} of ${assigned} finished`,
              t`${onTime} on time`,
              averageScore !== null && t`Average ${{ score: averageScore }}`,
            )}
          </Text>
        </View>
        {onPrint && (
          <IconButton
            icon="print-outline"
            label={t`Report for ${name} only`}
            onPress={printing.refresh}
            busy={printing.refreshing}
          />
        )}
      </View>
      <TextField
        label={t`Comment for parents`}
        aria-label={t`Comment for parents: ${name}`}
        value={draft ?? report.comment}
        onChangeText={(text) =>
          setParentDraft(draftKey, text === report.comment ? undefined : text)
        }
        maxLength={MAX_PARENT_COMMENT_LENGTH}
        multiline
      />
      {draft !== undefined && (
        <Button
          compact
          variant="secondary"
          label={t`Save comment`}
          onPress={saving.refresh}
          busy={saving.refreshing}
        />
      )}
    </Card>
  );
}
