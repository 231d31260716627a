import { fullName, type Person } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useRead } from "../../hooks/use-server";
import { call } from "../../services/api";
import { dotted, formatList } from "../../services/wording";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { FormDialog } from "../../ui/form-dialog";
import { Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { TeacherField } from "../classes/class-fields";
import { RemoveCoTeacherButton } from "../classes/class-teachers";
import type { PersonDialogProps } from "./account-dialogs";

export function TeacherClasses({ person }: { person: Person }) {
  const [dialog, open] = useDialog();
  const { data: all } = useRead("GET /admin/api/classes");
  const classes = all?.filter(({ id }) => person.classes.some((own) => own.id === id)) ?? [];
  const cover = () => open((close) => <CoverDialog person={person} onClose={close} />);
  const hasClasses = person.classes.length > 0;
  return (
    <Section
      title={t`Classes`}
      actions={hasClasses && <Button icon="add" onClick={cover}>{t`Arrange cover`}</Button>}
    >
      {!hasClasses && (
        <p className="secondary">{t`Teaches no class. Open a class to give it to them.`}</p>
      )}
      <Rows>
        {classes.map(({ id, name, leadTeacher, coTeachers }) => {
          const leads = leadTeacher?.id === person.id;
          const others = [leadTeacher ?? [], coTeachers]
            .flat()
            .filter(({ id }) => id !== person.id);
          const names = formatList(others.map(fullName));
          return (
            <Row
              key={id}
              title={name}
              detail={dotted(leads ? t`Lead teacher` : t`Co-teacher`, names && t`With ${names}`)}
              href={`/classes/${id}`}
              controls={!leads && <RemoveCoTeacherButton classId={id} teacherId={person.id} />}
            />
          );
        })}
      </Rows>
      {dialog}
    </Section>
  );
}

/** For an absence: makes a colleague a co-teacher of all of this teacher's classes. */
function CoverDialog({ person, onClose }: PersonDialogProps) {
  const classes = formatList(person.classes.map(({ name }) => name));
  return (
    <FormDialog
      title={t`Cover for ${{ name: fullName(person) }}`}
      initial={{ teacherId: "" }}
      submit={async (body) => {
        for (const { id } of person.classes) {
          await call("POST /admin/api/classes/:id/co-teachers", { params: { id }, body });
        }
        return t`They now co-teach ${classes}.`;
      }}
      submitLabel={t`Add`}
      onClose={onClose}
    >
      <TeacherField label={t`Teacher`} except={[person.id]} />
      <p>{t`They become a co-teacher of ${classes}, until you remove them on their own page.`}</p>
    </FormDialog>
  );
}
