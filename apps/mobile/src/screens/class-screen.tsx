import { t } from "@lingui/core/macro";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { ClassView } from "@/components/class/class-view";
import { ClassesPlaceholder } from "@/components/classes/with-classes";
import { NoAccessState } from "@/components/shared/failure-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClassesStore } from "@/stores/classes-store";
import type { ClassesParams } from "@/types/navigation";
import { currentHomeworkOf } from "@/utils/classes/figures";

export function ClassScreen({ route, navigation }: NativeStackScreenProps<ClassesParams, "Class">) {
  const { classId, scope } = route.params;
  const liveClass = useClassesStore((state) => state.classes?.find((each) => each.id === classId));
  // The cache may simply be older than the class.
  const fetched = useClassesStore((state) => state.fetched);

  if (liveClass) {
    return (
      <ClassView
        key={classId}
        liveClass={liveClass}
        scope={scope ?? currentHomeworkOf(liveClass).scope}
        onScope={(chosen) => navigation.setParams({ scope: chosen })}
      />
    );
  }
  return (
    <Screen wide header={<ScreenHeader back title={t`Class`} />}>
      {fetched ? <NoAccessState /> : <ClassesPlaceholder />}
    </Screen>
  );
}
