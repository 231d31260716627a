import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { ClassSwitch } from "@/components/classes/class-switch";
import { PlannedList } from "@/components/planned/planned-list";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApi } from "@/hooks/use-fetched";
import type { StackProps } from "@/types/navigation";

export function PlannedScreen({ route, navigation }: StackProps<"Planned">) {
  const { classId } = route.params;
  const fetched = useApi("GET /classes/:id/plans", { params: { id: classId } });
  const refresh = { onRefresh: fetched.refresh, refreshing: fetched.refreshing };
  return (
    <Screen header={<ScreenHeader back title={t`Planned homework`} {...refresh} />} {...refresh}>
      <View className="-my-2">
        <ClassSwitch value={classId} onChange={(id) => navigation.setParams({ classId: id })} />
      </View>
      <FetchedView fetched={fetched}>
        {(plans) => <PlannedList classId={classId} plans={plans} />}
      </FetchedView>
    </Screen>
  );
}
