import { MAX_NAME_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useLocation } from "wouter";
import { refreshAll, useRead } from "../../hooks/use-server";
import { call } from "../../services/api";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { TextField } from "../../ui/fields";
import { FormDialog } from "../../ui/form-dialog";
import { Loaded } from "../../ui/loaded";
import { Empty, Page, Section } from "../../ui/page";
import { ClassCard, Row, Rows } from "../../ui/rows";
import { describeClass, TeacherField } from "./class-fields";

export function ClassesPage() {
  const query = useRead("GET /admin/api/classes");
  const [dialog, open] = useDialog();
  const add = () => open((close) => <AddClassDialog onClose={close} />);
  return (
    <Page
      title={t`Classes`}
      actions={<Button variant="primary" icon="add" onClick={add}>{t`Add a class`}</Button>}
    >
      <Loaded query={query}>
        {(classes) => {
          const current = classes.filter(({ archived }) => !archived);
          const archived = classes.filter(({ archived }) => archived);
          return (
            <>
              {current.length === 0 && (
                <Empty icon="people-outline">{t`No classes yet. Add one, or import a roster.`}</Empty>
              )}
              <div className="grid">
                {current.map((group) => (
                  <ClassCard key={group.id} {...group}>
                    <p className="note">{describeClass(group)}</p>
                  </ClassCard>
                ))}
              </div>
              {archived.length > 0 && (
                <Section title={t`Archived`}>
                  <Rows>
                    {archived.map(({ id, name }) => (
                      <Row key={id} title={name} href={`/classes/${id}`} />
                    ))}
                  </Rows>
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
      {dialog}
    </Page>
  );
}

export function AddClassDialog({ onClose }: { onClose(): void }) {
  const [, navigate] = useLocation();
  return (
    <FormDialog
      title={t`Add a class`}
      initial={{ name: "", teacherId: "" }}
      submit={async ({ name, teacherId }) => {
        const body = { name, teacherId: teacherId || undefined };
        const { id } = await call("POST /admin/api/classes", { body });
        // The class's page finds it in the list.
        await refreshAll();
        navigate(`/classes/${id}`);
      }}
      submitLabel={t`Add`}
      fieldFor={{ bad_name: "name", class_exists: "name", class_archived: "name" }}
      onClose={onClose}
    >
      <TextField name="name" label={t`Class name`} maxLength={MAX_NAME_LENGTH} />
      <TeacherField label={t`Lead teacher`} optional />
    </FormDialog>
  );
}
