import { t } from "@lingui/core/macro";
import { useId, type ComponentProps, type KeyboardEvent, type ReactElement } from "react";
import { useFormContext, useFormState, type RegisterOptions } from "react-hook-form";

interface Labels {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
}

interface Connection {
  id: string;
  "aria-describedby": string;
  "aria-invalid": boolean;
}

/** A label, a control, and its hint or error. */
export function Labelled(props: Labels & { children(connection: Connection): ReactElement }) {
  const { label, hint, error, children } = props;
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, "aria-describedby": `${id}-note`, "aria-invalid": Boolean(error) })}
      <p id={`${id}-note`} className={error ? "note error" : "note"} aria-live="polite">
        {error ?? hint}
      </p>
    </div>
  );
}

export interface Choice {
  value: string;
  label: string;
}

/** A list to choose from, outside a form. */
export function Select(props: Labels & ComponentProps<"select"> & { choices: Choice[] }) {
  const { label, hint, error, choices, ...select } = props;
  return (
    <Labelled {...{ label, hint, error }}>
      {(connection) => (
        <select {...connection} {...select}>
          {choices.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}

// The rest belong inside a `Form`, whose value of that `name` they edit.

interface FieldProps extends Omit<Labels, "error"> {
  name: string;
  optional?: boolean;
  /** Returns true, or what is wrong with the value. */
  check?: (value: string, others: Record<string, unknown>) => true | string;
}

function useField(
  { name, optional, check }: Omit<FieldProps, "label">,
  missing: string,
  options?: Pick<RegisterOptions, "setValueAs">,
) {
  const { register } = useFormContext();
  const { errors } = useFormState({ name });
  const filled = (value: string | undefined) => optional || Boolean(value?.trim()) || missing;
  const control = register(name, { ...options, validate: { filled, ...(check && { check }) } });
  return { control, error: errors[name]?.message?.toString() };
}

export function TextField(props: FieldProps & ComponentProps<"input">) {
  const { label, hint, optional, check, ...input } = props;
  const { control, error } = useField(props, t`Fill this in.`);
  return (
    <Labelled {...{ label, hint, error }}>
      {(connection) => (
        <input
          autoComplete="off"
          autoCapitalize="none"
          spellCheck={false}
          aria-required={!optional}
          {...connection}
          {...input}
          {...control}
        />
      )}
    </Labelled>
  );
}

/** One line of text, such as a sentence, that wraps so that all of it can be read. */
export function LongTextField(props: FieldProps & ComponentProps<"textarea">) {
  const { label, hint, optional, check, ...textarea } = props;
  const { control, error } = useField(props, t`Fill this in.`, {
    setValueAs: (text: string) => text.replace(/\s*\n\s*/g, " "),
  });
  return (
    <Labelled {...{ label, hint, error }}>
      {(connection) => (
        <textarea
          className="long-text"
          autoCapitalize="none"
          spellCheck={false}
          aria-required={!optional}
          onKeyDown={submitOnEnter}
          {...connection}
          {...textarea}
          {...control}
        />
      )}
    </Labelled>
  );
}

function submitOnEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
  event.preventDefault();
  // Through the button, which ignores presses while it is busy.
  event.currentTarget.form?.querySelector<HTMLElement>("[type=submit]")?.click();
}

export function SelectField({ choices, ...props }: FieldProps & { choices: Choice[] }) {
  const { control, error } = useField(props, t`Choose one.`);
  return <Select label={props.label} hint={props.hint} {...{ choices, error }} {...control} />;
}

export function CheckField({ name, label }: Pick<FieldProps, "name" | "label">) {
  const { register } = useFormContext();
  return (
    <label className="check">
      <input type="checkbox" {...register(name)} />
      {label}
    </label>
  );
}
