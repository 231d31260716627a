import { MAX_LOGIN_ID_LENGTH, MAX_PASSWORD_LENGTH, type Credentials } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Controller, useFormState, type UseFormReturn } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { toApiError, type ApiError } from "@/services/api/api-error";
import { haptics } from "@/services/haptics";
import { signIn } from "@/stores/session-store";
import { SignInNotice } from "./sign-in-notice";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

export function SignInForm({ form }: { form: UseFormReturn<Credentials> }) {
  const [failure, setFailure] = useState<ApiError>();
  const [passwordShown, setPasswordShown] = useState(false);
  const { control, handleSubmit, setFocus } = form;
  const formState = useFormState({ control });

  const send = handleSubmit(async ({ loginId, password }) => {
    setFailure(undefined);
    await signIn({ loginId: loginId.trim(), password }).catch((error: unknown) => {
      haptics.error();
      setFailure(toApiError(error));
    });
  });

  function submit() {
    if (!formState.isSubmitting) void send();
  }

  return (
    <Card className="gap-4">
      <SignInNotice failure={failure} onRetry={submit} />
      <Controller
        control={control}
        name="loginId"
        rules={{ validate: (loginId) => loginId.trim() !== "" }}
        render={({ field, fieldState }) => (
          <TextField
            {...AS_TYPED}
            ref={field.ref}
            label={t`ID`}
            icon="person-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t`Enter your ID`}
            maxLength={MAX_LOGIN_ID_LENGTH}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => setFocus("password")}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        rules={{ required: true }}
        render={({ field, fieldState }) => (
          <TextField
            {...AS_TYPED}
            ref={field.ref}
            label={t`Password`}
            icon="lock-closed-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t`Enter your password`}
            maxLength={MAX_PASSWORD_LENGTH}
            secureTextEntry={!passwordShown}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                icon={passwordShown ? "eye-off-outline" : "eye-outline"}
                label={passwordShown ? t`Hide password` : t`Show password`}
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
        )}
      />
      <Button label={t`Sign in`} onPress={submit} busy={formState.isSubmitting} className="mt-1" />
    </Card>
  );
}
