import type { AcademiesTable } from "../db/tables";
import type { Settings } from "../settings";
import { Refusal } from "./admin-error";

/** Hosts that mean "this machine", as `URL` writes them. On a parent's phone they lead nowhere. */
const THIS_MACHINE = /^((.+\.)?localhost\.?|(127|0)(\.\d+){3}|\[::(1|ffff:(7f..|0):.+)?\])$/;

function originOf(address: string | null | undefined): string | undefined {
  if (!address || !URL.canParse(address)) return undefined;
  const { protocol, hostname, origin } = new URL(address);
  return /^https?:$/.test(protocol) && !THIS_MACHINE.test(hostname) ? origin : undefined;
}

/** Where families find the app: the academy's own setting, or else the server's. */
export function publicAddressOf(academy: Pick<AcademiesTable, "publicUrl">, settings: Settings) {
  return originOf(academy.publicUrl) ?? originOf(settings.publicUrl) ?? null;
}

export function checkedAddress(typed: string): string {
  const origin = originOf(typed.includes("://") ? typed : `https://${typed}`);
  if (origin) return origin;
  throw new Refusal("bad_address", `"${typed}" is not an address that other devices can open.`);
}
