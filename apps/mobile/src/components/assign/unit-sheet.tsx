import type { Unit } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { countSentences, countWords } from "@/utils/classes/count-items";
import { formatShortDay } from "@/utils/dates";
import { repeatsOf, type PlannedClass } from "@/utils/planning/unit-items";
import { dotted } from "@/utils/wording";
import { UnitPreview } from "./unit-preview";

interface UnitSheetProps {
  title: string;
  units: Unit[];
  /** A unit that any of them has is marked. */
  classes: PlannedClass[];
  value: string | undefined;
  /** Takes the place of a unit's counts of words and sentences. */
  describe?: (index: number) => string;
  onChange: (unitId: string) => void;
  onClose: () => void;
}

export function UnitSheet({
  title,
  units,
  classes,
  value,
  describe,
  onChange,
  onClose,
}: UnitSheetProps) {
  const [previewedId, setPreviewedId] = useState<string>();
  return (
    <Sheet visible title={title} onClose={onClose}>
      <RowGroup>
        {units.map((unit, index) => {
          const previewed = unit.id === previewedId;
          const repeats = repeatsOf([unit], classes);
          return (
            <View key={unit.id} testID="unit-choice">
              <View className="flex-row items-center pr-1">
                <View className="flex-1">
                  <Row
                    label={unit.title}
                    detail={
                      describe?.(index) ??
                      dotted(countWords(unit.wordCount), countSentences(unit.sentenceCount))
                    }
                    selected={unit.id === value}
                    onPress={() => {
                      onClose();
                      onChange(unit.id);
                    }}
                  />
                </View>
                <IconButton
                  icon={previewed ? "eye-off-outline" : "eye-outline"}
                  label={
                    previewed
                      ? t`Hide what is in ${{ title: unit.title }}`
                      : t`Show what is in ${{ title: unit.title }}`
                  }
                  onPress={() => setPreviewedId(previewed ? undefined : unit.id)}
                />
              </View>
              {repeats.length > 0 && (
                <View pointerEvents="none" className="-mt-1.5 flex-row flex-wrap gap-1 px-4 pb-3">
                  {repeats.map(({ className, dueDate }) => (
                    <Pill
                      key={className}
                      tone="info"
                      icon="checkmark"
                      label={t`${className} has it, due ${{ day: formatShortDay(dueDate) }}`}
                    />
                  ))}
                </View>
              )}
              {previewed && <UnitPreview unitId={unit.id} />}
            </View>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
