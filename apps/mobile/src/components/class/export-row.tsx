import { t } from "@lingui/core/macro";
import { Row } from "@/components/ui/row-group";
import { useFreshness } from "@/hooks/use-freshness";
import { exportClass } from "@/services/classes/export-class";
import { useClockStore } from "@/stores/clock-store";
import { showToast } from "@/stores/toast-store";
import type { ClassExport } from "@/types/classes";
import { formatMoment } from "@/utils/dates";
import { dotted } from "@/utils/wording";

interface ExportRowProps extends Omit<ClassExport, "asOf"> {
  staleSince: number | undefined;
  onPress: () => void;
}

/** Figures that are not live say how old they are, here and in the file. */
export function ExportRow({ staleSince, onPress, ...shown }: ExportRowProps) {
  const { asOf } = useFreshness(staleSince);
  const { now, timeZone } = useClockStore();
  const time = asOf !== undefined && formatMoment(asOf, now, timeZone);

  function exportCsv() {
    onPress();
    exportClass({ ...shown, asOf }, timeZone).catch(() =>
      showToast(t`The file could not be exported. Try again.`, "danger"),
    );
  }

  return (
    <Row
      icon="download-outline"
      label={t`Export as CSV`}
      detail={dotted(shown.scopeTitle, time && t`As of ${time}`)}
      onPress={exportCsv}
    />
  );
}
