import type { RefusalCode } from "@english-homework/core";

/** A failure that whoever ran a command can act on. It is printed without a stack trace. */
export class AdminError extends Error {}

/** An operation's refusal. A command prints the message, and the console words the code. */
export class Refusal extends AdminError {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly particulars?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export const changedMeanwhile = () =>
  new Refusal(
    "changed_meanwhile",
    "Someone else made a change meanwhile. Nothing was changed; try again.",
  );
