import { t } from "@lingui/core/macro";
import { AssignForm } from "@/components/assign/assign-form";
import { WithClasses } from "@/components/classes/with-classes";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApi } from "@/hooks/use-fetched";
import { useClassesStore } from "@/stores/classes-store";
import { showToast } from "@/stores/toast-store";
import type { TabProps } from "@/types/navigation";

export function AssignScreen({ route, navigation }: TabProps<"Assign">) {
  const textbooks = useApi("GET /textbooks");
  const hasClasses = useClassesStore((state) => Boolean(state.classes?.length));

  if (hasClasses && textbooks.data?.length) {
    return (
      <AssignForm
        textbooks={textbooks.data}
        preset={route.params}
        onAssigned={({ title }, className) => {
          showToast(t`${title} assigned to ${className}`);
          navigation.navigate("Classes", { screen: "ClassList", pop: true });
        }}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t`Assign homework`} />}>
      <WithClasses>
        <FetchedView fetched={textbooks}>
          {() => (
            <EmptyState
              icon="book-outline"
              title={t`No textbooks yet`}
              message={t`Ask your academy to load a textbook.`}
            />
          )}
        </FetchedView>
      </WithClasses>
    </Screen>
  );
}
