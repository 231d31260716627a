import { fullName, type Person } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ComponentType } from "react";
import { useParams } from "wouter";
import { useAction, useProfile, useRead } from "../../hooks/use-server";
import { call } from "../../services/api";
import { dotted, formatMoment, roleName } from "../../services/wording";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { Banner } from "../../ui/status";
import { LogEntries } from "../log/log-page";
import {
  EraseDialog,
  RenameDialog,
  ResetPasswordDialog,
  type PersonDialogProps,
} from "./account-dialogs";
import { StatusPills } from "./person-parts";
import { StudentClasses } from "./student-classes";
import { TeacherClasses } from "./teacher-classes";

export function PersonPage() {
  const { id } = useParams<{ id: string }>();
  const query = useRead("GET /admin/api/people/:id", { params: { id } });
  return <Loaded query={query}>{(person) => <PersonDetails person={person} />}</Loaded>;
}

function PersonDetails({ person }: { person: Person }) {
  const { id: ownId, academy } = useProfile();
  const { id, active, deletionRequestedAt } = person;
  const params = { id };
  const [dialog, open] = useDialog();
  const opening = (Chosen: ComponentType<PersonDialogProps>) => () =>
    open((close) => <Chosen person={person} onClose={close} />);

  const toggleActive = useAction(async () => {
    await call("PUT /admin/api/people/:id/active", { params, body: { active: !active } });
    return active ? t`Account disabled.` : t`Account enabled.`;
  });
  const cancelDeletion = useAction(async () => {
    await call("POST /admin/api/people/:id/cancel-deletion", { params });
    return t`Request cancelled. The account stays.`;
  });
  const erase = <Button variant="danger" onClick={opening(EraseDialog)}>{t`Erase`}</Button>;

  return (
    <Page
      title={fullName(person)}
      back="/people"
      subtitle={
        <>
          {dotted(person.loginId, roleName(person.role))}
          <StatusPills person={person} />
        </>
      }
      actions={
        <>
          <Button icon="create-outline" onClick={opening(RenameDialog)}>{t`Rename`}</Button>
          {id !== ownId && (
            <Button variant="primary" icon="key-outline" onClick={opening(ResetPasswordDialog)}>
              {t`Reset password`}
            </Button>
          )}
        </>
      }
    >
      {deletionRequestedAt && (
        <Banner
          tone="warning"
          action={
            <div className="row">
              <Button busy={cancelDeletion.isPending} onClick={() => cancelDeletion.mutate()}>
                {t`Cancel the request`}
              </Button>
              {erase}
            </div>
          }
        >
          {t`Asked to be erased on ${{ moment: formatMoment(deletionRequestedAt, academy.timeZone) }}.`}
        </Banner>
      )}
      {person.role === "student" && <StudentClasses person={person} />}
      {person.role === "teacher" && <TeacherClasses person={person} />}
      {id !== ownId && (
        <Section title={t`Account`}>
          <Rows>
            <Row
              title={active ? t`Can sign in` : t`Can't sign in`}
              detail={
                person.role === "student" && person.classes.length > 0
                  ? t`A disabled account keeps its work. For a long absence, also take them out of their classes, or their homework piles up.`
                  : t`A disabled account keeps its work, and can be enabled again.`
              }
              controls={
                <Button busy={toggleActive.isPending} onClick={() => toggleActive.mutate()}>
                  {active ? t`Disable` : t`Enable`}
                </Button>
              }
            />
            {!deletionRequestedAt && (
              <Row
                title={t`Erase this person`}
                detail={t`Deletes their name and all their work for good.`}
                controls={erase}
              />
            )}
          </Rows>
        </Section>
      )}
      <Section title={t`History`}>
        <LogEntries personId={id} />
      </Section>
      {dialog}
    </Page>
  );
}
