import type { Assignment } from "@english-homework/core";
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
import { formatList } from "@/utils/wording";

export function AssignScreen({ route, navigation }: TabProps<"Assign">) {
  const textbooks = useApi("GET /textbooks");
  const hasClasses = useClassesStore((state) => Boolean(state.classes?.length));

  function announce(assignments: Assignment[], classNames: string[]) {
    const [first] = assignments;
    if (!first) return;
    const classes = formatList(classNames);
    const lessons = new Set(assignments.map(({ unitId }) => unitId)).size;
    if (lessons > 1) {
      showToast(t`${lessons} lessons planned for ${classes}`);
      navigation.navigate("Planned", { classId: first.classId });
    } else {
      showToast(t`${{ title: first.title }} assigned to ${classes}`);
      navigation.navigate("Classes", { screen: "ClassList", pop: true });
    }
  }

  if (hasClasses && textbooks.data?.length) {
    return <AssignForm textbooks={textbooks.data} preset={route.params} onAssigned={announce} />;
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
