import type { FieldValues } from "react-hook-form";
import { Dialog } from "./dialog";
import { Form, type FormProps } from "./form";

interface FormDialogProps<Values extends FieldValues> extends FormProps<Values> {
  title: string;
  onClose(): void;
}

/** A form in a dialog, which closes once it is submitted. With no fields, it asks to confirm. */
export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>) {
  const { title, onClose, ...form } = props;
  return (
    <Dialog title={title}>
      <Form onDone={onClose} onCancel={onClose} {...form} />
    </Dialog>
  );
}
