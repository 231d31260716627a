import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { link } from "@/constants/wording/classes";
import { useClassesStore } from "@/stores/classes-store";
import { useClockStore } from "@/stores/clock-store";
import { formatMoment } from "@/utils/dates";

function AsOf({ staleSince }: { staleSince?: number }) {
  const asOf = useClassesStore((state) => staleSince ?? state.asOf);
  const { now, timeZone } = useClockStore();
  if (asOf === undefined) return null;
  return <Pill icon="time-outline" label={link.asOf(formatMoment(asOf, now, timeZone))} />;
}

/** `staleSince` is for a screen whose own fetch failed, whatever the link says. */
export function LinkPill({ staleSince }: { staleSince?: number }) {
  const status = useClassesStore((state) => (staleSince ? "stale" : state.status));
  return (
    <View role="status" testID="link-pill" className="max-w-full flex-row">
      {status === "live" && <Pill tone="done" icon="ellipse" label={link.live} />}
      {status === "reconnecting" && (
        <Pill tone="warning" icon="sync-outline" label={link.reconnecting} />
      )}
      {status === "stale" && <AsOf staleSince={staleSince} />}
    </View>
  );
}
