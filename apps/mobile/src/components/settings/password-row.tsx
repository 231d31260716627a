import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useChange } from "@/hooks/use-change";
import { showToast } from "@/stores/toast-store";

const BLANK = { currentPassword: "", newPassword: "", repeated: "" };

export function PasswordRow() {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row icon="key-outline" label={t`Change password`} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t`Change password`} onClose={close}>
        <PasswordForm onDone={close} />
      </Sheet>
    </>
  );
}

function PasswordForm({ onDone }: { onDone: () => void }) {
  const { control, handleSubmit } = useForm({ defaultValues: BLANK });
  const { send, busy, error } = useChange();
  const shortest = MIN_PASSWORD_LENGTH.teacher;

  const submit = handleSubmit(({ repeated, ...body }) => {
    if (busy) return;
    send(
      (api) => api.call("POST /account/password", { body }),
      () => {
        showToast(t`Password changed. Your other devices are signed out.`);
        onDone();
      },
    );
  });

  const field = (
    name: keyof typeof BLANK,
    label: string,
    validate: (typed: string, all: typeof BLANK) => true | string,
  ) => (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          ref={ref}
          label={label}
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
          maxLength={MAX_PASSWORD_LENGTH}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={name === "currentPassword" ? "current-password" : "new-password"}
          onSubmitEditing={() => submit()}
        />
      )}
    />
  );

  return (
    <>
      {field(
        "currentPassword",
        t`Current password`,
        (typed) => typed !== "" || t`Enter your password`,
      )}
      {field(
        "newPassword",
        t`New password`,
        (typed) => typed.length >= shortest || t`Use at least ${shortest} characters.`,
      )}
      {field(
        "repeated",
        t`Type it again`,
        (typed, { newPassword }) => typed === newPassword || t`The two passwords differ.`,
      )}
      {error && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
      <Button label={t`Save the new password`} onPress={() => submit()} busy={busy} />
    </>
  );
}
