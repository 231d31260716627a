import { AssignForm } from "@/components/assign/assign-form";
import { WithClasses } from "@/components/classes/with-classes";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { assign } from "@/constants/wording/assign";
import { useFetched } from "@/hooks/use-fetched";
import { fetchTextbooks } from "@/services/classes/teacher-api";
import { useClassesStore } from "@/stores/classes-store";
import { showToast } from "@/stores/toast-store";
import type { TabProps } from "@/types/navigation";

export function AssignScreen({ route, navigation }: TabProps<"Assign">) {
  const textbooks = useFetched("textbooks", fetchTextbooks);
  const hasClasses = useClassesStore((state) => Boolean(state.classes?.length));

  if (hasClasses && textbooks.data?.length) {
    return (
      <AssignForm
        textbooks={textbooks.data}
        preset={route.params}
        onAssigned={({ title }, className) => {
          showToast(assign.assigned(title, className));
          navigation.navigate("Classes");
        }}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={assign.title} />}>
      <WithClasses>
        <FetchedView fetched={textbooks}>
          {() => (
            <EmptyState
              icon="book-outline"
              title={assign.noTextbooks}
              message={assign.noTextbooksAdvice}
            />
          )}
        </FetchedView>
      </WithClasses>
    </Screen>
  );
}
