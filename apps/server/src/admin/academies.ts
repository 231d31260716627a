import { idSchema } from "@english-homework/core/schemas";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { flag, type AcademiesTable } from "../db/tables";
import { Refusal } from "./admin-error";
import { loggedTransaction, type Admin } from "./admin-log";
import { checkedName, cleanText } from "./names";
import { checkedAddress } from "./public-address";

/** Adds the academy that `admin` is to act for. */
export function addAcademy(
  context: Context,
  admin: Admin,
  given: { name: string; timeZone: string },
) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const id = admin.academyId;
    // The id becomes part of storage keys.
    if (!idSchema.safeParse(id).success || !/^\w[\w.-]*$/.test(id)) {
      const advice = "Use letters, digits, - and _, as in sunrise-2.";
      throw new Refusal("bad_academy_id", `"${id}" can't be an id. ${advice}`);
    }
    const name = checkedName(given.name, "--name");
    const academy = await trx
      .insertInto("academies")
      .values({ id, name, timeZone: checkedTimeZone(given.timeZone), active: 1 })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new Refusal("academy_exists", `The academy "${id}" already exists.`),
      );
    await log("academy_added", { name });
    return academy;
  });
}

/** Abbreviations are refused: to `Intl`, BST is Bangladesh and EST has no summer time. */
export function checkedTimeZone(zone: string): string {
  try {
    const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: zone }).resolvedOptions();
    if (zone.includes("/") || timeZone === "UTC") return timeZone;
  } catch {
    // Refused below.
  }
  throw new Refusal(
    "bad_time_zone",
    `"${zone}" is not an IANA time zone, such as Asia/Seoul or Europe/Berlin.`,
  );
}

/** Inside a transaction, this also makes changes to one academy's lists take turns. */
export function requireAcademy(db: Database, { academyId }: Admin): Promise<AcademiesTable> {
  return db
    .selectFrom("academies")
    .selectAll()
    .where("id", "=", academyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new Refusal("no_such_academy", `There is no academy "${academyId}".`),
    );
}

export function setAcademyActive(context: Context, admin: Admin, active: boolean) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const academy = await requireAcademy(trx, admin);
    if (academy.active === flag(active)) return academy;
    await trx
      .updateTable("academies")
      .set({ active: flag(active) })
      .where("id", "=", academy.id)
      .execute();
    await log(active ? "academy_enabled" : "academy_disabled");
    return academy;
  });
}

/** An empty `publicUrl` goes back to the server's own setting. */
export function changeAcademy(
  context: Context,
  admin: Admin,
  given: { name: string; publicUrl: string },
) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const academy = await requireAcademy(trx, admin);
    const name = checkedName(given.name);
    const address = cleanText(given.publicUrl);
    const publicUrl = address ? checkedAddress(address) : null;
    if (name === academy.name && publicUrl === academy.publicUrl) return;
    await trx
      .updateTable("academies")
      .set({ name, publicUrl })
      .where("id", "=", academy.id)
      .execute();
    await log("academy_changed", { name, address: publicUrl ?? "" });
  });
}
