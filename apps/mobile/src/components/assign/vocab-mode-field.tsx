import { VOCAB_MODES, type VocabMode } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Field } from "./field";

export function VocabModeField({
  value,
  onChange,
}: {
  value: VocabMode;
  onChange: (mode: VocabMode) => void;
}) {
  const names = { cards: t`Flip cards`, choose: t`Choose the meaning`, spell: t`Spell the word` };
  return (
    <Field role="radiogroup" title={t`How words are asked`}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {VOCAB_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={names[mode]}
            selected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </View>
    </Field>
  );
}
