import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { toggled } from "@/utils/toggled";
import { Field } from "./field";

interface ClassFieldProps {
  classes: { id: string; name: string }[];
  value: string[];
  error?: string | false;
  onChange: (classIds: string[]) => void;
}

export function ClassField({ classes, value, error, onChange }: ClassFieldProps) {
  return (
    <Field title={t`Class`} error={error}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {classes.map(({ id, name }) => (
          <Chip
            key={id}
            icon="people-outline"
            label={name}
            selected={value.includes(id)}
            onPress={() => onChange(toggled(value, id))}
          />
        ))}
      </View>
    </Field>
  );
}
