import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { TextField } from "../../ui/fields";

/** Edits `password` and `repeated`. */
export function NewPasswordFields({ label }: { label: string }) {
  const { getFieldState, trigger } = useFormContext();
  const typed: string = useWatch({ name: "password" });
  useEffect(() => {
    // Mending either of the two can make them agree.
    if (getFieldState("repeated").invalid) void trigger("repeated");
  }, [typed, getFieldState, trigger]);

  const shortest = MIN_PASSWORD_LENGTH.admin;
  const rule = t`Use at least ${shortest} characters.`;
  const input = { type: "password", autoComplete: "new-password", maxLength: MAX_PASSWORD_LENGTH };
  return (
    <>
      <TextField
        name="password"
        label={label}
        hint={rule}
        check={(password: string) => password.length >= shortest || rule}
        {...input}
      />
      <TextField
        name="repeated"
        label={t`Type it again`}
        check={(repeated, { password }) => repeated === password || t`The two passwords differ.`}
        {...input}
      />
    </>
  );
}
