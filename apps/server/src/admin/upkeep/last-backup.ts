import type { Context } from "../../context";
import { lastBackupAt } from "../../installation/server-facts";

const HOUR_MS = 3_600_000;
const relative = new Intl.RelativeTimeFormat("en");

export async function describeLastBackup(context: Context): Promise<string> {
  const at = await lastBackupAt(context);
  if (!at) return "No backup has been taken yet.";
  const hours = Math.floor((context.now().getTime() - Date.parse(at)) / HOUR_MS);
  const age =
    hours < 48 ? relative.format(-hours, "hour") : relative.format(-Math.floor(hours / 24), "day");
  return `The last backup was taken ${hours < 1 ? "less than an hour ago" : age} (${at}).`;
}
