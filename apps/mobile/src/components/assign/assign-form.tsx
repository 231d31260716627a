import type { Assignment, Textbook } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAssignForm } from "@/hooks/use-assign-form";
import { ActivitiesField } from "./activities-field";
import { AssignFooter } from "./assign-footer";
import { ClassField } from "./class-field";
import { DueDateField } from "./due-date-field";
import { PlanDates } from "./plan-dates";
import { UnitField } from "./unit-field";
import { VocabModeField } from "./vocab-mode-field";
import { WeekdaysField } from "./weekdays-field";

interface AssignFormProps {
  textbooks: Textbook[];
  /** A new object each time that another screen asks for a class. */
  preset: { classId?: string } | undefined;
  onAssigned: (assignments: Assignment[], classNames: string[]) => void;
}

export function AssignForm({ textbooks, preset, onAssigned }: AssignFormProps) {
  const navigation = useNavigation();
  const state = useAssignForm(textbooks, onAssigned);
  const { form, classes, chosen, choices, choose } = state;
  const { control, setValue } = form;
  const { errors, isSubmitting, isSubmitted } = useFormState({ control });
  const problems = isSubmitted || state.lostClass ? state.problems : {};

  useEffect(() => {
    if (preset?.classId) setValue("classIds", [preset.classId]);
  }, [preset, setValue]);

  const classId = (chosen[0] ?? classes[0])?.id;
  const plannedButton = classId && (
    <IconButton
      icon="calendar-outline"
      label={t`Planned homework`}
      onPress={() => navigation.navigate("Planned", { classId })}
    />
  );
  // The field at fault may be scrolled out of sight.
  const problem = Object.values(problems).find(Boolean) || errors.root?.message;

  return (
    <Screen
      header={<ScreenHeader title={t`Assign homework`} actions={plannedButton} />}
      footer={<AssignFooter {...state} problem={problem} busy={isSubmitting} />}
    >
      <ClassField
        classes={classes}
        value={chosen.map(({ id }) => id)}
        error={problems.classIds}
        onChange={(classIds) => choose({ classIds })}
      />
      <UnitField {...state} textbooks={textbooks} error={problems.unitId || problems.lastUnitId} />
      {choices.isRun && (
        <WeekdaysField
          value={choices.timetable.weekdays}
          error={problems.weekdays}
          onChange={(weekdays) => choose({ weekdays })}
        />
      )}
      <DueDateField
        title={choices.isRun ? t`First date` : t`Due date`}
        value={choices.firstDate}
        onChange={(firstDate) => choose({ firstDate })}
      />
      <ActivitiesField
        units={choices.units}
        value={choices.activityTypes}
        error={problems.activityTypes}
        onChange={(activityTypes) => choose({ activityTypes })}
      />
      {choices.activityTypes.includes("vocab") && (
        <VocabModeField value={choices.vocabMode} onChange={(vocabMode) => choose({ vocabMode })} />
      )}
      {choices.isRun && <PlanDates {...choices} onChange={(skipDates) => choose({ skipDates })} />}
    </Screen>
  );
}
