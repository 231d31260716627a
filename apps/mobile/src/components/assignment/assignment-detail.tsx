import { totalsOf, type Homework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { FailureBanner } from "@/components/shared/failure-state";
import { ContinueButton } from "@/components/today/continue-button";
import { DuePill } from "@/components/today/due-pill";
import { WhyBlocked } from "@/components/today/why-blocked";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useHomeworkItems } from "@/hooks/use-homework-items";
import { useNextActivity } from "@/hooks/use-today";
import { formatDay } from "@/utils/dates";
import { itemsOf } from "@/utils/homework/item-queue";
import { hasWorkLeft, isEnded } from "@/utils/homework/today-plan";
import { dotted } from "@/utils/wording";
import { ActivityRow } from "./activity-row";
import { explainEnded, HomeworkGone } from "./homework-gate";

export function AssignmentDetail({ homework }: { homework: Homework }) {
  const { id, title, textbookTitle, className, dueDate, activities } = homework;
  const navigation = useNavigation();
  const { data, error, refresh } = useHomeworkItems(id);
  const ended = isEnded(homework);
  const next = useNextActivity([homework]);
  const { itemsDone, itemsTotal, completion } = totalsOf(activities);

  if (error?.kind === "noAccess") return <HomeworkGone error={error} />;
  return (
    <Screen
      footer={
        next ? (
          <ContinueButton activity={next} onOpen={(key) => navigation.navigate("Player", key)} />
        ) : (
          data && hasWorkLeft(homework) && <WhyBlocked />
        )
      }
    >
      {/* It scrolls with the rest, since a long title in large text can fill a small phone. */}
      <View className="-mb-2 -mt-1">
        <ScreenHeader
          back
          title={title}
          subtitle={dotted(textbookTitle, className)}
          pill={
            <View className="max-w-full py-2">
              <DuePill homework={homework} />
            </View>
          }
        />
      </View>
      {error?.kind === "offline" ? (
        <Banner
          icon="cloud-offline-outline"
          message={t`This homework is not downloaded yet. Connect to the internet to open it.`}
        />
      ) : (
        error && <FailureBanner error={error} onRetry={refresh} />
      )}
      {ended && (
        <Banner tone="info" icon="information-circle-outline" message={explainEnded(homework)} />
      )}
      <Card className="flex-row items-center gap-4">
        <ProgressRing percent={completion} label={t`Homework done`} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t`${{ done: itemsDone }} of ${{ total: itemsTotal }} done`}</Text>
          <Text variant="caption">{t`Due ${{ day: formatDay(dueDate) }}`}</Text>
        </View>
      </Card>
      <SectionTitle title={t`Activities`} />
      {activities.map((activity) => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          practiceOnly={ended ? (data ? itemsOf(data, activity.activityType) : []) : undefined}
        />
      ))}
      {activities.some(({ status }) => status === "done") && (
        <Text variant="caption" className="text-center">
          {t`Tap a finished activity to practise it.\nTap its score to see the result.`}
        </Text>
      )}
    </Screen>
  );
}
