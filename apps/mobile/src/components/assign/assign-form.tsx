import { sumOf, type Assignment, type Textbook } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useAssignForm } from "@/hooks/use-assign-form";
import { itemCountOf } from "@/utils/classes/unit-items";
import { ActivitiesField } from "./activities-field";
import { DueDateField } from "./due-date-field";
import { Field } from "./field";
import { UnitField } from "./unit-field";

interface AssignFormProps {
  textbooks: Textbook[];
  /** A new object each time that another screen asks for a class. */
  preset: { classId?: string } | undefined;
  onAssigned: (assignment: Assignment, className: string) => void;
}

export function AssignForm({ textbooks, preset, onAssigned }: AssignFormProps) {
  const { form, classes, choices, submit } = useAssignForm(textbooks, onAssigned);
  const { forClass, textbook, unit, activityTypes, dueDate } = choices;
  const { control, setValue } = form;
  const { errors, isSubmitting, isSubmitted } = useFormState({ control });
  const recheck = { shouldValidate: isSubmitted };

  useEffect(() => {
    if (preset?.classId) setValue("classId", preset.classId, { shouldValidate: true });
  }, [preset, setValue]);

  // The field at fault may be scrolled out of sight.
  const problem = errors.root ?? errors.classId ?? errors.unitId ?? errors.activityTypes;
  const footer = (
    <>
      {problem?.message ? (
        <Banner tone="danger" message={problem.message} />
      ) : (
        forClass &&
        unit && (
          <Text variant="caption" className="text-center">
            {t`${plural({ items: sumOf(activityTypes, (type) => itemCountOf(unit, type)) }, { one: "# item", other: "# items" })} for ${plural({ students: forClass.size }, { one: "# student", other: "# students" })}`}
          </Text>
        )
      )}
      <Button label={t`Assign`} busy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t`Assign homework`} />} footer={footer}>
      <Field role="radiogroup" title={t`Class`} error={errors.classId?.message}>
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {classes.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              icon="people-outline"
              label={name}
              selected={id === forClass?.id}
              onPress={() => setValue("classId", id, recheck)}
            />
          ))}
        </View>
      </Field>
      <UnitField
        textbooks={textbooks}
        textbook={textbook}
        unit={unit}
        error={errors.unitId?.message}
        onTextbook={(id) => setValue("textbookId", id)}
        onUnit={(id) => setValue("unitId", id, recheck)}
      />
      <DueDateField value={dueDate} onChange={(day) => setValue("dueDate", day)} />
      <ActivitiesField
        unit={unit}
        value={activityTypes}
        error={errors.activityTypes?.message}
        onChange={(types) => setValue("activityTypes", types, recheck)}
      />
    </Screen>
  );
}
