import { fullName, type Person } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { call } from "../../services/api";
import { formatList } from "../../services/wording";
import { Button } from "../../ui/button";
import type { useDialog } from "../../ui/dialog";
import { FormDialog } from "../../ui/form-dialog";
import { JoinFields } from "./class-fields";

interface Leavers {
  from: { id: string; name: string };
  students: Person[];
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** Move and Remove, for one student or for those who are ticked. */
export function LeaveButtons({
  open,
  ...leavers
}: Leavers & { open: ReturnType<typeof useDialog>[1] }) {
  const disabled = leavers.students.length === 0;
  return (
    <>
      <Button
        disabled={disabled}
        onClick={() => open((close) => <MoveDialog {...leavers} onClose={close} />)}
      >
        {t`Move`}
      </Button>
      <Button
        disabled={disabled}
        onClick={() => open((close) => <RemoveDialog {...leavers} onClose={close} />)}
      >
        {t`Remove`}
      </Button>
    </>
  );
}

function MoveDialog({ from, students, onClose }: Leavers & { onClose(): void }) {
  const count = students.length;
  const className = from.name;
  return (
    <FormDialog
      title={plural(count, {
        one: `Move # student from ${className}`,
        other: `Move # students from ${className}`,
      })}
      initial={{ classId: "", skipToday: false }}
      submit={async ({ classId: toClassId, skipToday }) => {
        const body = { studentIds: idsOf(students), toClassId, skipToday };
        await call("POST /admin/api/classes/:id/move", { params: { id: from.id }, body });
        return plural(count, { one: "Moved # student.", other: "Moved # students." });
      }}
      submitLabel={t`Move`}
      onClose={onClose}
    >
      <JoinFields label={t`Move to`} except={[from.id]} />
      <p className="note">{formatList(students.map(fullName))}</p>
    </FormDialog>
  );
}

function RemoveDialog({ from, students, onClose }: Leavers & { onClose(): void }) {
  const count = students.length;
  const className = from.name;
  return (
    <FormDialog
      title={plural(count, {
        one: `Remove # student from ${className}?`,
        other: `Remove # students from ${className}?`,
      })}
      initial={{}}
      submit={async () => {
        const body = { studentIds: idsOf(students) };
        await call("POST /admin/api/classes/:id/unenrol", { params: { id: from.id }, body });
        return plural(count, { one: "Removed # student.", other: "Removed # students." });
      }}
      submitLabel={t`Remove`}
      destructive
      onClose={onClose}
    >
      <p>{t`They get no more of this class's homework. Their accounts and past work stay.`}</p>
      <p className="note">{formatList(students.map(fullName))}</p>
    </FormDialog>
  );
}

export function JoinClassDialog({ student, onClose }: { student: Person; onClose(): void }) {
  return (
    <FormDialog
      title={t`Add to a class`}
      initial={{ classId: "", skipToday: false }}
      submit={({ classId: id, skipToday }) =>
        call("POST /admin/api/classes/:id/enrol", {
          params: { id },
          body: { studentIds: [student.id], skipToday },
        })
      }
      submitLabel={t`Add`}
      onClose={onClose}
    >
      <JoinFields label={t`Class`} except={idsOf(student.classes)} />
    </FormDialog>
  );
}
