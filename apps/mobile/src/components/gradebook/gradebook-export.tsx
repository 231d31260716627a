import { t } from "@lingui/core/macro";
import { IconButton } from "@/components/ui/icon-button";
import { useRefresh } from "@/hooks/use-refresh";
import { useSession } from "@/hooks/use-session";
import { exportGradebook } from "@/services/classes/export-gradebook";
import { showFailure } from "@/stores/toast-store";
import type { DayRange } from "@/utils/day-ranges";

interface GradebookExportProps {
  classId: string;
  className: string;
  range: DayRange;
  disabled: boolean;
}

/** Fetches the figures again, so that no file holds old ones. */
export function GradebookExport({ classId, className, range, disabled }: GradebookExportProps) {
  const { api } = useSession();
  const { refresh: save, refreshing: busy } = useRefresh(() =>
    api
      .call("GET /classes/:id/gradebook", { params: { id: classId }, query: range })
      .then((gradebook) => exportGradebook(gradebook, className, range))
      .catch(showFailure),
  );
  return (
    <IconButton
      icon="download-outline"
      label={t`Export as CSV`}
      onPress={save}
      {...{ busy, disabled }}
    />
  );
}
