import {
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type SyntheticEvent,
} from "react";
import { Button } from "./button";

function pressCancel(event: SyntheticEvent<HTMLDialogElement>): void {
  const dialog = event.currentTarget;
  event.preventDefault();
  event.stopPropagation();
  // A browser may close it unasked, as at a phone's Back gesture.
  if (!dialog.open) dialog.showModal();
  dialog.querySelector<HTMLElement>("[data-cancel]")?.click();
}

/** Open for as long as it is rendered. Escape presses its `CancelButton`, if it has one. */
export function Dialog({ title, children }: { title: string; children: ReactNode }) {
  const element = useRef<HTMLDialogElement>(null);
  const id = useId();
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    // It would start at whatever took the focus, past its title.
    dialog?.scrollTo(0, 0);
    // Closing it, unlike removing it, gives the focus back to what opened it.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={element}
      aria-labelledby={id}
      onClose={pressCancel}
      onKeyDown={(event) => {
        if (event.key === "Escape" && !event.nativeEvent.isComposing) pressCancel(event);
      }}
    >
      <div className="stack">
        <h2 id={id}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}

export function CancelButton(button: ComponentProps<typeof Button>) {
  return <Button variant="plain" data-cancel {...button} />;
}

/** One dialog at a time: render `dialog`, and call `open((close) => <SomeDialog onClose={close} />)`. */
export function useDialog() {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const open = (render: (close: () => void) => ReactNode) =>
    setDialog(render(() => setDialog(null)));
  return [dialog, open] as const;
}
