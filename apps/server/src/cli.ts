#!/usr/bin/env node
import { Command } from "commander";
import manifest from "../../../package.json";
import { serveCommand } from "./serve-command";
import { SettingsError } from "./settings";

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(serveCommand());

/** True of what the user can put right, such as a setting, a taken port or a missing folder. */
function needsNoStack(error: unknown): error is Error {
  return error instanceof SettingsError || (error instanceof Error && "syscall" in error);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!needsNoStack(error)) throw error;
  console.error(error.message);
  process.exit(1);
}
