import type { Refusal } from "../admin/admin-error";

export function statusOf({ code }: Refusal): number {
  if (code.startsWith("no_such_")) return 404;
  return code === "setup_lapsed" ? 403 : 422;
}
