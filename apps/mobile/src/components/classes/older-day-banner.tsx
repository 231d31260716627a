import { t } from "@lingui/core/macro";
import { Banner } from "@/components/ui/banner";
import { useClassesStore } from "@/stores/classes-store";
import { useClockStore } from "@/stores/clock-store";
import { formatDay } from "@/utils/dates";

/** Keeps another day's "due today" from passing for today's when the server cannot be reached. */
export function OlderDayBanner() {
  const today = useClockStore((clock) => clock.today);
  const day = useClassesStore((state) => (state.failure ? state.classes?.[0]?.day : undefined));
  if (!day || day >= today) return null;
  return (
    <Banner
      icon="calendar-outline"
      message={t`These figures are for ${{ day: formatDay(day) }}. Today's will come with the connection.`}
    />
  );
}
