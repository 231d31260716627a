import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { View } from "react-native";
import { Row, RowGroup } from "@/components/ui/row-group";
import { usePreview } from "@/hooks/use-preview";
import { useOnTimeInARow } from "@/hooks/use-today";
import { isPreviewShown } from "@/services/preview/preview";
import type { TodayPlan } from "@/utils/homework/today-plan";
import { CommentsRow } from "./comments-row";
import { DayCard } from "./day-card";
import { FocusCard } from "./focus-card";
import { DueTodaySection, OverdueSection, UpcomingSection } from "./homework-sections";

export function TodayList({ plan }: { plan: TodayPlan }) {
  const navigation = useNavigation();
  const streak = useOnTimeInARow();
  const [focus] = plan.toDo;
  // What lies further down is drawn after the first paint, unless the preview shows it already.
  const below = useDeferredValue<TodayPlan | null>(plan, isPreviewShown() ? plan : null);
  usePreview();
  return (
    <>
      {focus?.section !== "today" && <DayCard plan={plan} streak={streak} />}
      {focus && <FocusCard plan={plan} focus={focus} />}
      <CommentsRow />
      <DueTodaySection list={plan.today} />
      {below && (
        <>
          <OverdueSection list={below.overdue} unfinished={below.overdueCount > 0} />
          <UpcomingSection list={below.upcoming} today={below.day} />
          <View className="mt-2">
            <RowGroup>
              <Row
                icon="ribbon-outline"
                label={t`Past homework`}
                onPress={() => navigation.navigate("History")}
              />
            </RowGroup>
          </View>
        </>
      )}
    </>
  );
}
