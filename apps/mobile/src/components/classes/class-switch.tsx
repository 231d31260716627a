import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { useClassChoices } from "@/hooks/use-class-choices";

export function ClassSwitch({
  value,
  onChange,
  withAll,
}: {
  value: string;
  onChange: (classId: string) => void;
  /** Adds a first choice for every class, whose value is empty. */
  withAll?: boolean;
}) {
  const choices = [...(withAll ? [{ id: "", name: t`All classes` }] : []), ...useClassChoices()];
  return (
    <View role="radiogroup" aria-label={t`Class`} className="-my-1 flex-row flex-wrap gap-x-2">
      {choices.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
