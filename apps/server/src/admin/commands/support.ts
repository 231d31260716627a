import { Command } from "commander";
import { openContext, type Context } from "../../context";
import { readSettings } from "../../settings";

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
    const context = await openContext(readSettings());
    await action(context, ...args).finally(() => context.close());
  };
}

export function printCsv(csv: string): void {
  console.log(csv.trimEnd());
}
