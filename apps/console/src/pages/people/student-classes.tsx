import type { Person } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { JoinClassDialog, LeaveButtons } from "../classes/student-dialogs";

export function StudentClasses({ person }: { person: Person }) {
  const [dialog, open] = useDialog();
  const join = () => open((close) => <JoinClassDialog student={person} onClose={close} />);
  return (
    <Section
      title={t`Classes`}
      actions={<Button icon="add" onClick={join}>{t`Add to a class`}</Button>}
    >
      {person.classes.length === 0 && (
        <p className="secondary">{t`In no class, so they get no homework.`}</p>
      )}
      <Rows>
        {person.classes.map((from) => (
          <Row
            key={from.id}
            title={from.name}
            href={`/classes/${from.id}`}
            controls={<LeaveButtons from={from} students={[person]} open={open} />}
          />
        ))}
      </Rows>
      {dialog}
    </Section>
  );
}
