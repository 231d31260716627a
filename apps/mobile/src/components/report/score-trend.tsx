import type { TrendPoint } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { LazyPart } from "@/components/shared/lazy-part";
import { Text } from "@/components/ui/text";
import { formatDayRange } from "@/utils/dates";
import { ReportSection } from "./report-section";

const loadChart = () => import("./trend-chart");

function describeChart(scores: number, [from = "", to]: string[]): string {
  return to
    ? plural(scores, {
        one: `Chart of # score, ${from} to ${to}`,
        other: `Chart of # scores, ${from} to ${to}`,
      })
    : plural(scores, { one: `Chart of # score, ${from}`, other: `Chart of # scores, ${from}` });
}

export function ScoreTrend({ points }: { points: TrendPoint[] }) {
  const [first] = points;
  const last = points.at(-1);
  const days = first && last ? formatDayRange(first.date, last.date) : [];
  return (
    <ReportSection
      title={t`Score trend`}
      empty={t`The trend starts with the first finished activity.`}
    >
      {last && (
        <View className="gap-3 p-4">
          <Text variant="caption">{t`The mean score of the activities finished each day.`}</Text>
          <LazyPart load={loadChart}>
            {({ TrendChart }) => (
              <View
                accessible
                role="img"
                aria-label={describeChart(points.length, days)}
                className="gap-1"
              >
                <TrendChart points={points} />
                <View
                  className={`flex-row pl-8 ${days.length > 1 ? "justify-between" : "justify-center"}`}
                >
                  {days.map((day) => (
                    <Text key={day} variant="small">
                      {day}
                    </Text>
                  ))}
                </View>
              </View>
            )}
          </LazyPart>
        </View>
      )}
    </ReportSection>
  );
}
