import { View } from "react-native";
import { haptics } from "@/services/haptics";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap rounded-xl bg-chip px-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => {
              haptics.tap();
              onChange(option.value);
            }}
            className="min-h-touch grow rounded-lg py-1"
          >
            <View
              className={`grow items-center justify-center rounded-lg border px-2 ${selected ? "border-border bg-background" : "border-transparent"}`}
            >
              <Text
                variant="label"
                weight={selected ? "semibold" : "medium"}
                tone={selected ? "default" : "secondary"}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
