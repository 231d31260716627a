import { fullName, type ManagedClass } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useAction } from "../../hooks/use-server";
import { call } from "../../services/api";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { FormDialog } from "../../ui/form-dialog";
import { Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { TeacherField } from "./class-fields";

export function ClassTeachers({ group }: { group: ManagedClass }) {
  const { id, leadTeacher, coTeachers } = group;
  const [dialog, open] = useDialog();
  const leadIds = leadTeacher ? [leadTeacher.id] : [];

  const chooseLead = () =>
    open((close) => (
      <FormDialog
        title={t`Choose the lead teacher`}
        initial={{ teacherId: "" }}
        submit={(body) => call("PUT /admin/api/classes/:id/lead-teacher", { params: { id }, body })}
        submitLabel={t`Save`}
        onClose={close}
      >
        <TeacherField label={t`Teacher`} except={leadIds} />
        {leadTeacher && (
          <p>{t`${{ name: fullName(leadTeacher) }} will lose this class. To cover an absence, add a co-teacher instead.`}</p>
        )}
      </FormDialog>
    ));

  const addCoTeacher = () =>
    open((close) => (
      <FormDialog
        title={t`Add a co-teacher`}
        initial={{ teacherId: "" }}
        submit={(body) => call("POST /admin/api/classes/:id/co-teachers", { params: { id }, body })}
        submitLabel={t`Add`}
        onClose={close}
      >
        <TeacherField label={t`Teacher`} except={[...leadIds, ...coTeachers.map(({ id }) => id)]} />
        <p>{t`A co-teacher can assign, review and see everything that the lead teacher can.`}</p>
      </FormDialog>
    ));

  return (
    <Section
      title={t`Teachers`}
      actions={<Button icon="add" onClick={addCoTeacher}>{t`Add a co-teacher`}</Button>}
    >
      <Rows>
        <Row
          title={leadTeacher ? fullName(leadTeacher) : t`No teacher`}
          detail={t`Lead teacher`}
          href={leadTeacher ? `/people/${leadTeacher.id}` : undefined}
          controls={<Button onClick={chooseLead}>{leadTeacher ? t`Change` : t`Choose`}</Button>}
        />
        {coTeachers.map((teacher) => (
          <Row
            key={teacher.id}
            title={fullName(teacher)}
            detail={t`Co-teacher`}
            href={`/people/${teacher.id}`}
            controls={<RemoveCoTeacherButton classId={id} teacherId={teacher.id} />}
          />
        ))}
      </Rows>
      {dialog}
    </Section>
  );
}

export function RemoveCoTeacherButton({
  classId,
  teacherId,
}: Record<"classId" | "teacherId", string>) {
  const remove = useAction(async () => {
    const params = { id: classId, teacherId };
    await call("DELETE /admin/api/classes/:id/co-teachers/:teacherId", { params });
    return t`Co-teacher removed.`;
  });
  return <Button busy={remove.isPending} onClick={() => remove.mutate()}>{t`Remove`}</Button>;
}
