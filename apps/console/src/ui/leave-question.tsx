import { t } from "@lingui/core/macro";
import { flushSync } from "react-dom";
import { Button } from "./button";
import { CancelButton, Dialog, useDialog } from "./dialog";
import { FormFooter } from "./form-footer";

/** Asks before changes are lost: render `question`, and call `ask` with the way to leave. */
export function useLeaveQuestion() {
  const [question, open] = useDialog();
  const ask = (leave: () => void) =>
    open((close) => (
      <Dialog title={t`Leave without saving?`}>
        <p>{t`Your changes will be lost.`}</p>
        <FormFooter>
          <CancelButton onClick={close}>{t`Keep editing`}</CancelButton>
          <Button
            variant="danger"
            onClick={() => {
              // While this is open, a dialog under it can't give the focus back.
              flushSync(close);
              leave();
            }}
          >{t`Leave`}</Button>
        </FormFooter>
      </Dialog>
    ));
  return [question, ask] as const;
}
