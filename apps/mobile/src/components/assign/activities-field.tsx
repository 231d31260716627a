import { ACTIVITY_TYPES, itemKindOf, type ActivityType, type Unit } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Row, RowGroup } from "@/components/ui/row-group";
import { activityIcons } from "@/constants/activity-icons";
import { countSentences, countWords } from "@/utils/classes/count-items";
import { itemCountOf, unitWithout } from "@/utils/planning/unit-items";
import { activityName } from "@/utils/wording";
import { Field } from "./field";

interface ActivitiesFieldProps {
  units: Unit[];
  value: ActivityType[];
  error?: string | false;
  onChange: (activityTypes: ActivityType[]) => void;
}

export function ActivitiesField({ units, value, error, onChange }: ActivitiesFieldProps) {
  const toggle = (type: ActivityType) =>
    onChange(ACTIVITY_TYPES.filter((each) => value.includes(each) !== (each === type)));
  return (
    <Field title={t`Activities`} error={error}>
      <RowGroup>
        {ACTIVITY_TYPES.map((type) => {
          const lacking = unitWithout(units, type);
          const items = lacking ? 0 : itemCountOf(units, type);
          const describe = itemKindOf(type) === "word" ? countWords : countSentences;
          return (
            <Row
              key={type}
              role="checkbox"
              icon={activityIcons[type]}
              label={activityName(type)}
              value={units.length > 0 ? describe(items) : undefined}
              detail={units.length > 1 ? lacking?.title : undefined}
              selected={value.includes(type)}
              disabled={lacking !== undefined}
              onPress={() => toggle(type)}
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}
