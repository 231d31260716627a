import { fullName, MAX_NAME_LENGTH, type Person } from "@english-homework/core";
import type { Slip } from "@english-homework/core/slips";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useLocation } from "wouter";
import { call } from "../../services/api";
import { formatList } from "../../services/wording";
import { TextField } from "../../ui/fields";
import { FormDialog } from "../../ui/form-dialog";
import { SlipsDialog } from "../../ui/slips-dialog";
import { NameFields, slipOf } from "./person-parts";

export interface PersonDialogProps {
  person: Person;
  onClose(): void;
}

export function RenameDialog({ person, onClose }: PersonDialogProps) {
  const { id, displayName, englishName } = person;
  return (
    <FormDialog
      title={t`Rename`}
      initial={{ displayName, englishName: englishName ?? "" }}
      submit={(body) => call("PUT /admin/api/people/:id/names", { params: { id }, body })}
      submitLabel={t`Save`}
      fieldFor={{ bad_name: "displayName" }}
      onClose={onClose}
    >
      <NameFields />
    </FormDialog>
  );
}

export function ResetPasswordDialog({ person, onClose }: PersonDialogProps) {
  return <NewPasswordsDialog people={[person]} onClose={onClose} />;
}

/** If it fails part way, trying again goes on with the rest, and Cancel shows the slips so far. */
export function NewPasswordsDialog({ people, onClose }: { people: Person[]; onClose(): void }) {
  const [slips, setSlips] = useState<Slip[]>([]);
  const [isDone, setDone] = useState(false);
  if (isDone) return <SlipsDialog slips={slips} onClose={onClose} />;
  const names = formatList(people.map(fullName));
  const count = people.length;
  return (
    <FormDialog
      title={
        count === 1
          ? t`Reset the password of ${{ name: names }}?`
          : t`Reset the passwords of ${count} students?`
      }
      initial={{}}
      submit={async () => {
        for (const person of people.slice(slips.length)) {
          const params = { id: person.id };
          const { password } = await call("POST /admin/api/people/:id/reset-password", { params });
          setSlips((earlier) => [...earlier, slipOf(person, password)]);
        }
      }}
      submitLabel={t`Reset password`}
      onDone={() => setDone(true)}
      onClose={slips.length > 0 ? () => setDone(true) : onClose}
    >
      <p>{t`The old password stops working, and they are signed out everywhere. You get a new one to print.`}</p>
      {count > 1 && <p className="note">{names}</p>}
    </FormDialog>
  );
}

export function EraseDialog({ person, onClose }: PersonDialogProps) {
  const [, navigate] = useLocation();
  const name = person.displayName;
  return (
    <FormDialog
      title={t`Erase ${name} for good?`}
      initial={{ name: "" }}
      submit={async (body) => {
        await call("POST /admin/api/people/:id/erase", { params: { id: person.id }, body });
        navigate("/people", { replace: true });
        return t`Erased.`;
      }}
      submitLabel={t`Erase for good`}
      fieldFor={{ name_differs: "name" }}
      destructive
      onClose={onClose}
    >
      <p>{t`Their name, ID, answers, scores and recordings are deleted. This can't be undone.`}</p>
      <TextField
        name="name"
        label={t`To confirm, type the name: ${name}`}
        maxLength={MAX_NAME_LENGTH}
      />
    </FormDialog>
  );
}
