import { MAX_NAME_LENGTH, type ManagedClass } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useParams } from "wouter";
import { useAction, useRead } from "../../hooks/use-server";
import { call } from "../../services/api";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { TextField } from "../../ui/fields";
import { FormDialog } from "../../ui/form-dialog";
import { Loaded } from "../../ui/loaded";
import { Page } from "../../ui/page";
import { Banner } from "../../ui/status";
import { countStudents } from "./class-fields";
import { ClassStudents } from "./class-students";
import { ClassTeachers } from "./class-teachers";

export function ClassPage() {
  const { id } = useParams<{ id: string }>();
  return (
    <Loaded query={useRead("GET /admin/api/classes")}>
      {(classes) => {
        const group = classes.find((each) => each.id === id);
        if (group) return <ClassDetails group={group} />;
        return <Page title={t`There is no such class.`} back="/classes" />;
      }}
    </Loaded>
  );
}

function ClassDetails({ group }: { group: ManagedClass }) {
  const { id, name, archived } = group;
  const params = { id };
  const [dialog, open] = useDialog();
  const setArchived = (archived: boolean) =>
    call("PUT /admin/api/classes/:id/archived", { params, body: { archived } });
  const restore = useAction(() => setArchived(false).then(() => t`Class restored.`));

  const rename = () =>
    open((close) => (
      <FormDialog
        title={t`Rename`}
        initial={{ name }}
        submit={(body) => call("PUT /admin/api/classes/:id/name", { params, body })}
        submitLabel={t`Save`}
        fieldFor={{ bad_name: "name", class_exists: "name", class_archived: "name" }}
        onClose={close}
      >
        <TextField name="name" label={t`Class name`} maxLength={MAX_NAME_LENGTH} />
      </FormDialog>
    ));

  const archive = () =>
    open((close) => (
      <FormDialog
        title={t`Archive ${name}?`}
        initial={{}}
        submit={() => setArchived(true)}
        submitLabel={t`Archive`}
        destructive
        onClose={close}
      >
        <p>{t`Its students leave it, and it disappears from its teachers' app, gradebook and recordings included. Nothing is deleted, and you can restore it.`}</p>
      </FormDialog>
    ));

  return (
    <Page
      title={name}
      back="/classes"
      subtitle={!archived && countStudents(group.studentCount)}
      actions={
        <>
          <Button icon="create-outline" onClick={rename}>{t`Rename`}</Button>
          {!archived && <Button icon="archive-outline" onClick={archive}>{t`Archive`}</Button>}
        </>
      }
    >
      {archived ? (
        <Banner
          icon="archive-outline"
          action={
            <Button busy={restore.isPending} onClick={() => restore.mutate()}>{t`Restore`}</Button>
          }
        >
          {t`This class is archived. Restoring it brings back its teachers and the students that it had.`}
        </Banner>
      ) : (
        <>
          <ClassTeachers group={group} />
          <ClassStudents group={group} />
        </>
      )}
      {dialog}
    </Page>
  );
}
