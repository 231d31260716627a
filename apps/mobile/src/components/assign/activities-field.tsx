import { ACTIVITY_TYPES, itemKindOf, type ActivityType, type Unit } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Row, RowGroup } from "@/components/ui/row-group";
import { activityIcons } from "@/constants/activity-icons";
import { countSentences, countWords } from "@/utils/classes/count-items";
import { itemCountOf } from "@/utils/classes/unit-items";
import { activityName } from "@/utils/wording";
import { Field } from "./field";

interface ActivitiesFieldProps {
  unit: Unit | undefined;
  value: ActivityType[];
  error?: string;
  onChange: (activityTypes: ActivityType[]) => void;
}

export function ActivitiesField({ unit, value, error, onChange }: ActivitiesFieldProps) {
  const toggle = (type: ActivityType) =>
    onChange(ACTIVITY_TYPES.filter((each) => value.includes(each) !== (each === type)));
  return (
    <Field title={t`Activities`} error={error}>
      <RowGroup>
        {ACTIVITY_TYPES.map((type) => {
          const items = unit && itemCountOf(unit, type);
          const describe = itemKindOf(type) === "word" ? countWords : countSentences;
          return (
            <Row
              key={type}
              role="checkbox"
              icon={activityIcons[type]}
              label={activityName(type)}
              value={items === undefined ? undefined : describe(items)}
              selected={value.includes(type)}
              disabled={items === 0}
              onPress={() => toggle(type)}
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}
