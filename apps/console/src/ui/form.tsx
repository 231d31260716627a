import type { ReactNode } from "react";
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
import { Banner } from "./status";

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
  otherButtons?: ReactNode;
  children?: ReactNode;
}

export function Form<Values extends FieldValues>(props: FormProps<Values>) {
  const form = useForm<Values>({ defaultValues: props.initial as DefaultValues<Values> });
  const { errors, isSubmitting, isDirty } = form.formState;

  async function send(values: Values) {
    try {
      const message = await props.submit(values).finally(refreshAll);
      if (message) showToast(message);
      if (props.clears) form.reset();
      props.onDone?.();
    } catch (error) {
      const field = props.fieldFor?.[refusalOf(error)?.code ?? ""] ?? "root";
      form.setError(field, { message: describeFailure(error) }, { shouldFocus: true });
    }
  }

  return (
    <FormProvider {...form}>
      <form className="stack" noValidate data-unsaved={isDirty} onSubmit={form.handleSubmit(send)}>
        {props.children}
        {errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
        <div className="form-buttons">
          {props.otherButtons}
          <Button
            type="submit"
            variant={props.destructive ? "danger" : "primary"}
            busy={isSubmitting}
          >
            {props.submitLabel}
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}
