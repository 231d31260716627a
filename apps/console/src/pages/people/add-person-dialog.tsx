import { ACCOUNT_ROLES, MAX_LOGIN_ID_LENGTH, type AccountRole } from "@english-homework/core";
import type { Slip } from "@english-homework/core/slips";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { call } from "../../services/api";
import { roleName } from "../../services/wording";
import { Button } from "../../ui/button";
import { SelectField, TextField } from "../../ui/fields";
import { FormDialog } from "../../ui/form-dialog";
import { SlipsDialog } from "../../ui/slips-dialog";
import { JoinFields } from "../classes/class-fields";
import { NameFields, slipOf } from "./person-parts";

interface AddPersonProps {
  role?: AccountRole;
  classId?: string;
  onClose(): void;
}

/** Adds one person after another, and keeps their slips to print together. */
export function AddPersonDialog({ role = "student", classId = "", onClose }: AddPersonProps) {
  const [slips, setSlips] = useState<Slip[]>([]);
  const [isAdding, setAdding] = useState(true);
  const [place, setPlace] = useState({ role, classId, skipToday: false });

  if (!isAdding) {
    const another = <Button onClick={() => setAdding(true)}>{t`Add another`}</Button>;
    return <SlipsDialog slips={slips} onClose={onClose} otherButtons={another} />;
  }
  return (
    <FormDialog
      title={t`Add a person`}
      initial={{ ...place, displayName: "", englishName: "", loginId: "" }}
      submit={async (values) => {
        const { role, classId, skipToday } = values;
        const body = { ...values, classId: (role === "student" && classId) || undefined };
        const { person, password } = await call("POST /admin/api/people", { body });
        setSlips([slipOf(person, password), ...slips]);
        setPlace({ role, classId, skipToday });
      }}
      submitLabel={t`Add`}
      fieldFor={{
        bad_login_id: "loginId",
        login_id_taken: "loginId",
        login_id_elsewhere: "loginId",
      }}
      onDone={() => setAdding(false)}
      onClose={slips.length > 0 ? () => setAdding(false) : onClose}
    >
      <NameFields />
      <TextField
        name="loginId"
        label={t`ID`}
        hint={t`What they type to sign in. The password is made for you.`}
        maxLength={MAX_LOGIN_ID_LENGTH}
      />
      <PlaceFields />
    </FormDialog>
  );
}

function PlaceFields() {
  const role: AccountRole = useWatch({ name: "role" });
  return (
    <>
      <SelectField
        name="role"
        label={t`Role`}
        hint={
          role === "admin"
            ? t`Can do everything in this console, and can't use the app.`
            : undefined
        }
        choices={ACCOUNT_ROLES.map((value) => ({ value, label: roleName(value) }))}
      />
      {role === "student" && <JoinFields label={t`Class`} optional />}
    </>
  );
}
