import { Command } from "commander";
import { openContext, type Context, type ContextOptions } from "../../context";
import { writeTransaction } from "../../db/transactions";
import { readSettings } from "../../settings";
import { AdminError } from "../admin-error";
import { untilImported } from "../steps/finish-imports";

export function subcommand(name: string, description: string, example: string): Command {
  return new Command(name)
    .description(description)
    .addHelpText("after", `\nExample:\n  english-homework admin ${name} ${example}`.trimEnd());
}

/** Makes an action that opens the server's data, from the same settings as `serve`. */
export function withData<Args extends unknown[]>(
  action: (context: Context, ...args: Args) => Promise<void>,
  options?: ContextOptions,
) {
  return async (...args: Args) => {
    const context = await openContext(readSettings(), options);
    await untilImported(context)
      .then(() => action(context, ...args))
      .finally(() => context.close());
  };
}

/** Unlike `console.log`, rejects when the text can't be written. `cli.ts` says why. */
async function print(text: string): Promise<void> {
  // A filling disk cuts a write short in silence. The line's end, sent apart, then fails.
  for (const part of [text, "\n"]) {
    await new Promise<void>((resolve, reject) =>
      process.stdout.write(part, (error) =>
        error ? reject(new AdminError("Nothing was changed.")) : resolve(),
      ),
    );
  }
}

export function printCsv(csv: string): Promise<void> {
  return print(csv.trimEnd());
}

/** Keeps a quick change only if what it says is printed, since that may be a new password. */
export function printOrUndo(context: Context, change: (pending: Context) => Promise<string>) {
  return writeTransaction(context.db, async (db) => print(await change({ ...context, db })));
}
