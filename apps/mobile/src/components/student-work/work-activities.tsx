import type { ActivityType, StudentWork } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { activityIcons } from "@/constants/activity-icons";
import type { Allowances } from "@/hooks/use-allowances";
import { activityName, dotted, formatFraction, statusName } from "@/utils/wording";

/** Each activity's score or progress, and the button that excuses it alone. */
export function WorkActivities({
  work,
  allowances,
}: {
  work: StudentWork;
  allowances: Allowances;
}) {
  const progressOf = (type: ActivityType) =>
    work.activities.find((row) => row.activityType === type);

  function describe(type: ActivityType) {
    const row = progressOf(type);
    if (!row) return t`Excused`;
    const { score, status, itemsDone, itemsTotal, late } = row;
    return score === null
      ? dotted(statusName(status), formatFraction(itemsDone, itemsTotal))
      : dotted(t`Score ${score}`, late && t`Late`);
  }

  function button(type: ActivityType) {
    const owed = progressOf(type) !== undefined;
    // The whole assignment has a row of its own.
    if (work.excused || (owed && work.activities.length === 1)) return undefined;
    const activity = activityName(type);
    return (
      <Button
        variant="secondary"
        compact
        className="m-2"
        label={owed ? t`Excuse` : t`Bring back`}
        accessibilityLabel={owed ? t`Excuse ${activity}` : t`Bring back ${activity}`}
        disabled={allowances.busy}
        onPress={() => allowances.setExcused(owed, type)}
      />
    );
  }

  return (
    <RowGroup title={t`Activities`}>
      {work.activityTypes.map((type) => (
        <View key={type} className="flex-row flex-wrap items-center justify-end">
          <View className="grow basis-40">
            <Row icon={activityIcons[type]} label={activityName(type)} detail={describe(type)} />
          </View>
          {button(type)}
        </View>
      ))}
    </RowGroup>
  );
}
