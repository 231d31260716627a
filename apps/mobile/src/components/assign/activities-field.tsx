import { ACTIVITY_TYPES, itemKindOf, type ActivityType, type Unit } from "@english-homework/core";
import { Row, RowGroup } from "@/components/ui/row-group";
import { activityIcons } from "@/constants/activity-icons";
import { assign } from "@/constants/wording/assign";
import { activityNames } from "@/constants/wording/common";
import { itemCountOf } from "@/utils/classes/unit-items";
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
    <Field title={assign.activities} error={error}>
      <RowGroup>
        {ACTIVITY_TYPES.map((type) => {
          const items = unit && itemCountOf(unit, type);
          const describe = itemKindOf(type) === "word" ? assign.words : assign.sentences;
          return (
            <Row
              key={type}
              role="checkbox"
              icon={activityIcons[type]}
              label={activityNames[type]}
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
