#!/usr/bin/env node
import { Command } from "commander";
import manifest from "../../../package.json";
import { adminCommand } from "./admin/admin-command";
import { AdminError } from "./admin/admin-error";
import { demoCommand } from "./demo/demo-command";
import { ApiError } from "./http/errors";
import { serveCommand } from "./serve-command";
import { SettingsError } from "./settings";

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoCommand())
  .addCommand(serveCommand())
  .addCommand(adminCommand());

/** True of what the user can put right, such as a setting, a taken port or a missing folder. */
function needsNoStack(error: unknown): error is Error {
  if (error instanceof SettingsError || error instanceof AdminError || error instanceof ApiError)
    return true;
  return error instanceof Error && "syscall" in error;
}

try {
  await program.parseAsync();
} catch (error) {
  if (!needsNoStack(error)) throw error;
  console.error(error.message);
  process.exit(1);
}
