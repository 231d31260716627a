import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { useFreshness } from "@/hooks/use-freshness";
import { useClockStore } from "@/stores/clock-store";
import { showToast } from "@/stores/toast-store";
import { formatMoment } from "@/utils/dates";

function AsOf({ asOf }: { asOf: number }) {
  const time = useClockStore(({ now, timeZone }) => formatMoment(asOf, now, timeZone));
  return <Pill icon="time-outline" label={t`As of ${time}`} />;
}

const explainPolling = () =>
  showToast(
    t`Live updates can't get through on this network. The figures refresh every few seconds.`,
    "info",
  );

export function LinkPill({ staleSince }: { staleSince?: number }) {
  const { status, asOf } = useFreshness(staleSince);
  return (
    <View role="status" testID="link-pill" className="max-w-full flex-row">
      {status === "live" && <Pill tone="done" icon="ellipse" label={t`Live`} />}
      {status === "reconnecting" && (
        <Pill tone="warning" icon="sync-outline" label={t`Reconnecting`} />
      )}
      {status === "polling" && (
        <Pill tone="warning" icon="timer-outline" label={t`Not live`} onPress={explainPolling} />
      )}
      {status === "stale" && asOf !== undefined && <AsOf asOf={asOf} />}
    </View>
  );
}
