import { fullName, MAX_PAGE_SIZE, type ManagedClass } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { useRead } from "../../hooks/use-server";
import { dotted, formatList } from "../../services/wording";
import { CheckField, SelectField, type Choice } from "../../ui/fields";
import { LoadFailure, type Query } from "../../ui/loaded";

interface ChoiceProps {
  label: string;
  optional?: boolean;
  /** Ids to leave out. */
  except?: string[];
}

interface FetchedSelectProps extends Omit<ChoiceProps, "except"> {
  name: string;
  query: Query<unknown>;
  choices: Choice[] | undefined;
  whenNone: string;
}

/** Shows before its choices arrive, so that it takes the focus and its dialog doesn't jump. */
function FetchedSelect({ query, choices, whenNone, ...field }: FetchedSelectProps) {
  const noChoice = { value: "", label: field.optional ? t`None yet` : t`Choose…` };
  return (
    <>
      <SelectField
        {...field}
        hint={choices?.length === 0 ? whenNone : undefined}
        choices={[noChoice, ...(choices ?? [])]}
      />
      <LoadFailure query={query} />
    </>
  );
}

export function SkipTodayField() {
  return <CheckField name="skipToday" label={t`Leave out the homework that is due today`} />;
}

/** Edits `classId` and `skipToday`. */
export function JoinFields({ label, optional, except = [] }: ChoiceProps) {
  const query = useRead("GET /admin/api/classes");
  const classId: string = useWatch({ name: "classId" });
  const choices = query.data
    ?.filter(({ id, archived }) => !archived && !except.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <FetchedSelect
        name="classId"
        {...{ label, optional, query, choices }}
        whenNone={t`There is no class to choose. Add one in Classes.`}
      />
      {classId && <SkipTodayField />}
    </>
  );
}

/** Edits `teacherId`. */
export function TeacherField({ label, optional, except = [] }: ChoiceProps) {
  const query = useRead("GET /admin/api/people", {
    query: { role: "teacher", status: "active", limit: MAX_PAGE_SIZE },
  });
  const choices = query.data?.people
    .filter(({ id }) => !except.includes(id))
    .map((teacher) => ({ value: teacher.id, label: dotted(fullName(teacher), teacher.loginId) }));
  return (
    <FetchedSelect
      name="teacherId"
      {...{ label, optional, query, choices }}
      whenNone={t`There is no teacher to choose. Add one in People.`}
    />
  );
}

export const countStudents = (count: number) =>
  plural(count, { one: "# student", other: "# students" });

export function describeClass({ studentCount, leadTeacher, coTeachers }: ManagedClass): string {
  const teachers = [leadTeacher ?? [], coTeachers].flat().map(({ displayName }) => displayName);
  return dotted(countStudents(studentCount), formatList(teachers) || t`No teacher`);
}
