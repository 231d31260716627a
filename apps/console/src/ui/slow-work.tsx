import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { Progress, Watcher } from "../services/upload";
import { Dialog } from "./dialog";
import { Bar } from "./status";

interface SlowWork<Input, Result> {
  title: string;
  hint?: string;
  run(input: Input, watcher: Watcher): Promise<Result>;
  onDone(result: Result): unknown;
}

/** An upload, and the dialog that shows its progress. Leaving the page calls the work off. */
export function useSlowWork<Input, Result>({ title, hint, run, onDone }: SlowWork<Input, Result>) {
  const [{ stage, share }, onProgress] = useState<Progress>({ stage: "sending", share: 0 });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const work = useMutation({
    mutationFn(input: Input) {
      onProgress({ stage: "sending", share: 0 });
      running.current = new AbortController();
      return run(input, { onProgress, signal: running.current.signal });
    },
    onSuccess: (result) => void onDone(result),
    gcTime: 0,
  });

  const label = stage === "sending" ? t`Sending…` : t`Working…`;
  const dialog = work.isPending && (
    <Dialog title={title}>
      <div className="stack" data-unsaved>
        <p className="row" role="status">
          <span className="spinner" aria-hidden />
          {label}
        </p>
        {(stage === "sending" || share > 0 || !hint) && (
          <Bar percent={Math.min(99, Math.round(share * 100))} label={label} />
        )}
        <p className="note">{hint ?? t`Keep this page open.`}</p>
      </div>
    </Dialog>
  );
  return { start: work.mutate, reset: work.reset, error: work.error, dialog };
}
