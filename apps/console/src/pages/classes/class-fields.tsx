import { fullName, MAX_PAGE_SIZE, type ManagedClass } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { useRead } from "../../hooks/use-server";
import { dotted, formatList } from "../../services/wording";
import { CheckField, SelectField } from "../../ui/fields";
import { Loaded } from "../../ui/loaded";

interface ChoiceProps {
  label: string;
  optional?: boolean;
  /** Ids to leave out. */
  except?: string[];
}

const noChoice = (optional: boolean | undefined) => ({
  value: "",
  label: optional ? t`None yet` : t`Choose…`,
});

export function SkipTodayField() {
  return <CheckField name="skipToday" label={t`Leave out the homework that is due today`} />;
}

/** Edits `classId` and `skipToday`. */
export function JoinFields({ label, optional, except = [] }: ChoiceProps) {
  const query = useRead("GET /admin/api/classes");
  const classId: string = useWatch({ name: "classId" });
  return (
    <Loaded query={query}>
      {(classes) => {
        const others = classes.filter(({ id, archived }) => !archived && !except.includes(id));
        return (
          <>
            <SelectField
              name="classId"
              {...{ label, optional }}
              hint={
                others.length === 0
                  ? t`There is no class to choose. Add one in Classes.`
                  : undefined
              }
              choices={[
                noChoice(optional),
                ...others.map(({ id, name }) => ({ value: id, label: name })),
              ]}
            />
            {classId && <SkipTodayField />}
          </>
        );
      }}
    </Loaded>
  );
}

/** Edits `teacherId`. */
export function TeacherField({ label, optional, except = [] }: ChoiceProps) {
  const query = useRead("GET /admin/api/people", {
    query: { role: "teacher", status: "active", limit: MAX_PAGE_SIZE },
  });
  return (
    <Loaded query={query}>
      {({ people }) => {
        const choices = people
          .filter(({ id }) => !except.includes(id))
          .map((teacher) => ({
            value: teacher.id,
            label: dotted(fullName(teacher), teacher.loginId),
          }));
        return (
          <SelectField
            name="teacherId"
            {...{ label, optional }}
            hint={
              choices.length === 0
                ? t`There is no teacher to choose. Add one in People.`
                : undefined
            }
            choices={[noChoice(optional), ...choices]}
          />
        );
      }}
    </Loaded>
  );
}

export const countStudents = (count: number) =>
  plural(count, { one: "# student", other: "# students" });

export function describeClass({ studentCount, leadTeacher, coTeachers }: ManagedClass): string {
  const teachers = [leadTeacher ?? [], coTeachers].flat().map(({ displayName }) => displayName);
  return dotted(countStudents(studentCount), formatList(teachers) || t`No teacher`);
}
