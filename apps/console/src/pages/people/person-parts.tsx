import { fullName, MAX_NAME_LENGTH, type Person } from "@english-homework/core";
import type { Slip } from "@english-homework/core/slips";
import { t } from "@lingui/core/macro";
import { formatList } from "../../services/wording";
import { Labelled, TextField } from "../../ui/fields";
import { Pill } from "../../ui/status";

export const classNamesOf = ({ classes }: Person) => formatList(classes.map(({ name }) => name));

export function slipOf(person: Person, password: string): Slip {
  return { name: fullName(person), loginId: person.loginId, class: classNamesOf(person), password };
}

export function StatusPills({ person }: { person: Person }) {
  return (
    <>
      {!person.active && <Pill icon="ban-outline">{t`Disabled`}</Pill>}
      {person.deletionRequestedAt && (
        <Pill tone="warning" icon="trash-outline">{t`Asked to be erased`}</Pill>
      )}
    </>
  );
}

/** Edits `displayName` and `englishName`. */
export function NameFields() {
  return (
    <>
      <TextField name="displayName" label={t`Name`} maxLength={MAX_NAME_LENGTH} />
      <TextField
        name="englishName"
        label={t`English name (optional)`}
        hint={t`Teachers see it beside the name.`}
        maxLength={MAX_NAME_LENGTH}
        optional
      />
    </>
  );
}

export function SearchBox({ value, onChange }: { value: string; onChange(value: string): void }) {
  return (
    <Labelled label={t`Find by name or ID`}>
      {(connection) => (
        <input
          {...connection}
          type="search"
          // On a phone, its keyboard would cover the list.
          autoFocus={matchMedia("(pointer: fine)").matches}
          autoComplete="off"
          maxLength={MAX_NAME_LENGTH}
          value={value}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    </Labelled>
  );
}
