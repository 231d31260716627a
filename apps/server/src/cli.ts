#!/usr/bin/env node
import { Command } from "commander";
import pg from "pg";
import manifest from "../../../package.json";
import { adminCommand } from "./admin/admin-command";
import { AdminError } from "./admin/admin-error";
import { DISK_FAULT_MESSAGES, diskFaultOf } from "./db/faults";
import { isSqliteError } from "./db/sqlite-file";
import { demoCommand } from "./demo/demo-command";
import { ApiError } from "./http/errors";
import { serveCommand } from "./serve-command";
import { SettingsError } from "./settings";
import { fetchVoiceCommand } from "./voice/fetch-voice-command";

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoCommand())
  .addCommand(serveCommand())
  .addCommand(fetchVoiceCommand())
  .addCommand(adminCommand());

/** What to say, with no stack, of what the user can put right: a setting, a port or a disk. */
function plainMessageOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const fault = diskFaultOf(error);
  if (fault) return `${DISK_FAULT_MESSAGES[fault]} (${error.message}).`;
  if (error instanceof pg.DatabaseError || isSqliteError(error)) {
    return `The database refused: ${error.message}`;
  }
  const isOurs = [SettingsError, AdminError, ApiError].some((kind) => error instanceof kind);
  return isOurs || "syscall" in error ? error.message : undefined;
}

// Whatever the product writes is for its own user alone.
process.umask(0o077);
// `console.log` hides a failed write, and a script would take the missing output for success.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") console.error(`The output could not be written (${error.message}).`);
  process.exitCode = 1;
});

try {
  await program.parseAsync();
} catch (error) {
  const message = plainMessageOf(error);
  if (!message) throw error;
  console.error(message);
  process.exit(1);
}
