import { fullName, type ManagedClass, type Person } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useRead } from "../../hooks/use-server";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { Loaded } from "../../ui/loaded";
import { Empty, Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { NewPasswordsDialog } from "../people/account-dialogs";
import { AddPersonDialog } from "../people/add-person-dialog";
import { StatusPills } from "../people/person-parts";
import { EnrolDialog } from "./enrol-dialog";
import { LeaveButtons } from "./student-dialogs";

export function ClassStudents({ group }: { group: ManagedClass }) {
  const { id } = group;
  const query = useRead("GET /admin/api/classes/:id/students", { params: { id } });
  const [dialog, open] = useDialog();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = query.data?.filter((student) => tickedIds.includes(student.id)) ?? [];
  const tick = (students: Person[]) => setTickedIds(students.map((student) => student.id));
  const toggle = (student: Person) =>
    tick(
      ticked.includes(student) ? ticked.filter((other) => other !== student) : [...ticked, student],
    );

  return (
    <Section
      title={t`Students`}
      actions={
        <div className="row">
          <Button
            icon="search-outline"
            onClick={() => open((close) => <EnrolDialog classId={id} onClose={close} />)}
          >
            {t`Add students`}
          </Button>
          <Button
            icon="add"
            onClick={() => open((close) => <AddPersonDialog classId={id} onClose={close} />)}
          >
            {t`New student`}
          </Button>
        </div>
      }
    >
      <Loaded query={query}>
        {(students) =>
          students.length === 0 ? (
            <Empty icon="people-outline">{t`No students yet. Add some who have accounts, or a new one.`}</Empty>
          ) : (
            <>
              <div className="row selection">
                <label className="check grow">
                  <input
                    type="checkbox"
                    checked={ticked.length === students.length}
                    onChange={(event) => tick(event.target.checked ? students : [])}
                  />
                  {t`Whole class`}
                </label>
                <div className="row">
                  <LeaveButtons from={group} students={ticked} open={open} />
                  <Button
                    disabled={ticked.length === 0}
                    onClick={() =>
                      open((close) => <NewPasswordsDialog people={ticked} onClose={close} />)
                    }
                  >{t`New slips`}</Button>
                </div>
              </div>
              <Rows>
                {students.map((student) => (
                  <Row
                    key={student.id}
                    leading={
                      <label className="check">
                        <input
                          type="checkbox"
                          aria-label={fullName(student)}
                          checked={ticked.includes(student)}
                          onChange={() => toggle(student)}
                        />
                      </label>
                    }
                    href={`/people/${student.id}`}
                    title={fullName(student)}
                    detail={student.loginId}
                    status={<StatusPills person={student} />}
                  />
                ))}
              </Rows>
            </>
          )
        }
      </Loaded>
      {dialog}
    </Section>
  );
}
