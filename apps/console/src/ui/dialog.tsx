import { t } from "@lingui/core/macro";
import {
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type SyntheticEvent,
} from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "./button";
import { Form, type FormProps } from "./form";

interface DialogProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** Escape must not lose what was typed, or passwords that are shown only once. */
function keepOpen(event: SyntheticEvent<HTMLDialogElement>): void {
  if (event.currentTarget.querySelector("[data-unsaved=true]")) event.preventDefault();
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const element = useRef<HTMLDialogElement>(null);
  const id = useId();
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    // Closing it, unlike removing it, gives the focus back to what opened it.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={element}
      aria-labelledby={id}
      onClose={onClose}
      onCancel={keepOpen}
      // A browser lets a second Escape through `cancel`.
      onKeyDown={(event) => event.key === "Escape" && keepOpen(event)}
    >
      <div className="stack">
        <h2 id={id}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}

/** A form in a dialog, which closes once it is submitted. With no fields, it asks to confirm. */
export function FormDialog<Values extends FieldValues>(props: DialogProps & FormProps<Values>) {
  const { title, onClose, ...form } = props;
  const cancel = <Button variant="plain" onClick={onClose}>{t`Cancel`}</Button>;
  return (
    <Dialog title={title} onClose={onClose}>
      <Form onDone={onClose} otherButtons={cancel} {...form} />
    </Dialog>
  );
}

/** One dialog at a time: render `dialog`, and call `open((close) => <SomeDialog onClose={close} />)`. */
export function useDialog() {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const open = (render: (close: () => void) => ReactNode) =>
    setDialog(render(() => setDialog(null)));
  return [dialog, open] as const;
}
