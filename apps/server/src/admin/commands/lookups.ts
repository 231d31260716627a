import { loginKeyOf } from "../../accounts/login-key";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { AdminError } from "../admin-error";
import { commandLineAdmin, type Admin } from "../admin-log";
import { selectClasses } from "../classes";
import { erasedLoginHashOf } from "../erase";
import { describePerson } from "../people";
import { nameKey } from "../spreadsheets/cell-text";

// Commands name things as people do, across the whole server. Operations take ids, in one academy.

export async function adminOf(db: Database, academyId: string): Promise<Admin> {
  const academies = await db.selectFrom("academies").select("id").orderBy("id").execute();
  const ids = academies.map(({ id }) => id);
  if (ids.includes(academyId)) return commandLineAdmin(academyId);
  const hint = ids.length
    ? `There is: ${ids.slice(0, 20).join(", ")}.`
    : "Add it with add-academy, or check DATA_DIR and DATABASE_URL.";
  throw new AdminError(`There is no academy "${academyId}". ${hint}`);
}

export async function personNamed(db: Database, loginId: string) {
  const person = await db
    .selectFrom("users")
    .selectAll()
    .where("loginKey", "=", loginKeyOf(loginId))
    .executeTakeFirstOrThrow(
      () => new AdminError(`No account has the ID "${loginId}". See list users.`),
    );
  return { id: person.id, who: describePerson(person), admin: commandLineAdmin(person.academyId) };
}

/** Also finds an erased account by the ID that it had, so that an erasure can be run again. */
export async function personOnceNamed(context: Context, loginId: string) {
  const loginKey = loginKeyOf(loginId);
  const matches = await context.db
    .selectFrom("users")
    .select(["loginId", "erasedAt"])
    .where(({ or, eb }) =>
      or([
        eb("loginKey", "=", loginKey),
        eb("erasedLoginHash", "=", erasedLoginHashOf(context, loginKey)),
      ]),
    )
    .execute();
  const match = matches.find(({ erasedAt }) => !erasedAt) ?? matches[0];
  return personNamed(context.db, match?.loginId ?? loginId);
}

export async function classNamed(db: Database, admin: Admin, className: string) {
  const classes = await selectClasses(db, admin).execute();
  const found = classes.find(({ name }) => nameKey(name) === nameKey(className));
  if (found) return found;
  const open = classes.filter(({ archivedAt }) => !archivedAt).map(({ name }) => name);
  throw new AdminError(
    `The academy ${admin.academyId} has no class "${className}". A roster import adds classes. ` +
      `It has: ${open.join(", ") || "none"}.`,
  );
}

export async function unitNamed(db: Database, admin: Admin, textbook: string, title: string) {
  const named = <Row extends { title: string }>(rows: Row[], wanted: string, owner: string) => {
    const found = rows.find((row) => nameKey(row.title) === nameKey(wanted));
    if (found) return found;
    const titles = rows.map((row) => row.title).join(", ");
    throw new AdminError(`${owner} "${wanted}". It has: ${titles || "none"}.`);
  };
  const books = db.selectFrom("textbooks").selectAll().where("academyId", "=", admin.academyId);
  const book = named(await books.execute(), textbook, "The academy has no textbook");
  const units = db.selectFrom("units").selectAll().where("textbookId", "=", book.id);
  return named(await units.orderBy("position").execute(), title, `${book.title} has no unit`);
}
