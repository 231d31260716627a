import { ClassGrid } from "@/components/classes/class-grid";
import { ClassesHeader } from "@/components/classes/classes-header";
import { OlderDayBanner } from "@/components/classes/older-day-banner";
import { WithClasses } from "@/components/classes/with-classes";
import { Screen } from "@/components/ui/screen";
import { refreshClasses, useClassesStore } from "@/stores/classes-store";

export function ClassesScreen() {
  const refreshing = useClassesStore((state) => state.refreshing);
  return (
    <Screen wide header={<ClassesHeader />} onRefresh={refreshClasses} refreshing={refreshing}>
      <OlderDayBanner />
      <WithClasses>
        <ClassGrid />
      </WithClasses>
    </Screen>
  );
}
