import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { useEffect, type ReactNode } from "react";
import {
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from "react-hook-form";
import { refreshAll } from "../hooks/use-server";
import { refusalOf } from "../services/api";
import { describeFailure } from "../services/failure-wording";
import { showToast } from "../services/toasts";
import { Button } from "./button";
import { CancelButton } from "./dialog";
import { FormFooter } from "./form-footer";
import { useLeaveQuestion } from "./leave-question";

export interface FormProps<Values extends FieldValues> {
  initial: Values;
  /** Makes the change, and returns what to say about it, if anything. */
  submit(values: Values): Promise<string | void>;
  submitLabel: string;
  destructive?: boolean;
  /** The field beside which each of these refusals shows. Any other shows under the form. */
  fieldFor?: Partial<Record<string, Path<Values>>>;
  /** Goes back to `initial` once submitted, as a password form should. */
  clears?: boolean;
  onDone?: () => void;
  onCancel?: () => void;
  children?: ReactNode;
}

export function Form<Values extends FieldValues>(props: FormProps<Values>) {
  const form = useForm<Values>({ defaultValues: props.initial as DefaultValues<Values> });
  const { errors, isSubmitting, isDirty } = form.formState;
  const { onCancel } = props;
  const [question, ask] = useLeaveQuestion();
  // No question for a name typed to confirm, or a password, which the browser may have filled in.
  const isUnsaved = isDirty && !props.destructive && !props.clears;

  const { locale } = i18n;
  useEffect(() => {
    // Errors are kept as text, which would stay in the language just left.
    form.clearErrors();
  }, [form, locale]);

  async function send(values: Values) {
    try {
      const message = await props.submit(values).finally(refreshAll);
      if (message) showToast(message);
      form.reset(props.clears ? undefined : values);
      props.onDone?.();
    } catch (error) {
      const field = props.fieldFor?.[refusalOf(error)?.code ?? ""] ?? "root";
      form.setError(field, { message: describeFailure(error) }, { shouldFocus: true });
    }
  }

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        data-unsaved={isUnsaved}
        onSubmit={form.handleSubmit(send)}
      >
        {props.children}
        <FormFooter failure={errors.root?.message}>
          {onCancel && (
            <CancelButton
              // The change would still be made, and a new password never shown.
              disabled={isSubmitting}
              onClick={() => (isUnsaved ? ask(onCancel) : onCancel())}
            >{t`Cancel`}</CancelButton>
          )}
          <Button
            type="submit"
            variant={props.destructive ? "danger" : "primary"}
            busy={isSubmitting}
          >
            {props.submitLabel}
          </Button>
        </FormFooter>
      </form>
      {question}
    </FormProvider>
  );
}
