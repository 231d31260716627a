import { Command } from "commander";
import pg from "pg";
import { openContext, type Context } from "../../context";
import { isSqliteError } from "../../db/sqlite-file";
import { readSettings } from "../../settings";
import { AdminError } from "../admin-error";

export function subcommand(name: string, description: string, example: string): Command {
  return new Command(name)
    .description(description)
    .addHelpText("after", `\nExample:\n  english-homework admin ${name} ${example}`.trimEnd());
}

/** Makes an action that opens the server's data, from the same settings as `serve`. */
export function withData<Args extends unknown[]>(
  action: (context: Context, ...args: Args) => Promise<void>,
) {
  return async (...args: Args) => {
    try {
      const context = await openContext(readSettings());
      await action(context, ...args).finally(() => context.close());
    } catch (error) {
      if (!(error instanceof pg.DatabaseError || isSqliteError(error))) throw error;
      throw new AdminError(`The database refused: ${error.message}`);
    }
  };
}

export function printCsv(csv: string): void {
  console.log(csv.trimEnd());
}
