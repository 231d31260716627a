/** The disk, and not the request, is why a write failed. */
export type DiskFault = "full" | "unwritable";

// System errors and PostgreSQL's go by their code, and SQLite's by their message.
const DISK_FAULTS = new Map<unknown, DiskFault>([
  ["ENOSPC", "full"],
  ["EDQUOT", "full"],
  ["EFBIG", "full"],
  ["53100", "full"],
  ["database or disk is full", "full"],
  ["EROFS", "unwritable"],
  ["EIO", "unwritable"],
  ["25006", "unwritable"],
  ["attempt to write a readonly database", "unwritable"],
  ["unable to open database file", "unwritable"],
  ["disk I/O error", "unwritable"],
]);

export const DISK_FAULT_MESSAGES: Record<DiskFault, string> = {
  full: "The disk is full",
  unwritable: "The disk can't be written to: it is read-only, full or failing",
};

export function diskFaultOf(error: unknown): DiskFault | undefined {
  if (!(error instanceof Error)) return undefined;
  return DISK_FAULTS.get("code" in error && error.code) ?? DISK_FAULTS.get(error.message);
}
