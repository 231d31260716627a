import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { useClassesStore } from "@/stores/classes-store";
import { useClockStore } from "@/stores/clock-store";
import { formatMoment } from "@/utils/dates";

function AsOf({ staleSince }: { staleSince?: number }) {
  const asOf = useClassesStore((state) => staleSince ?? state.asOf);
  const { now, timeZone } = useClockStore();
  if (asOf === undefined) return null;
  return (
    <Pill icon="time-outline" label={t`As of ${{ time: formatMoment(asOf, now, timeZone) }}`} />
  );
}

/** `staleSince` is for a screen whose own fetch failed, whatever the link says. */
export function LinkPill({ staleSince }: { staleSince?: number }) {
  const status = useClassesStore((state) => (staleSince ? "stale" : state.status));
  return (
    <View role="status" testID="link-pill" className="max-w-full flex-row">
      {status === "live" && <Pill tone="done" icon="ellipse" label={t`Live`} />}
      {status === "reconnecting" && (
        <Pill tone="warning" icon="sync-outline" label={t`Reconnecting`} />
      )}
      {status === "stale" && <AsOf staleSince={staleSince} />}
    </View>
  );
}
