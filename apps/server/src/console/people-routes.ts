import { consolePeopleEndpoints } from "@english-homework/core/endpoints";
import { cancelDeletion, resetPassword, setAccountActive } from "../admin/accounts";
import { Refusal } from "../admin/admin-error";
import { enrolStudents } from "../admin/class-members";
import { eraseAccounts } from "../admin/erase";
import { findPeople, loadPerson } from "../admin/find-people";
import { cleanText } from "../admin/names";
import { addPerson, newPassword, renamePerson } from "../admin/people";
import { writeTransaction } from "../db/transactions";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";

export const peopleRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, consolePeopleEndpoints);
  const { db } = context;

  serve("GET /admin/api/people", ({ admin, query }) => findPeople(db, admin, query));

  serve("GET /admin/api/people/:id", ({ admin, params }) => loadPerson(db, admin, params.id));

  serve("POST /admin/api/people", async ({ admin, body: { classId, skipToday, ...given } }) => {
    const secret = await newPassword(given.role);
    return writeTransaction(db, async (trx) => {
      const together = { ...context, db: trx };
      const { id } = await addPerson(together, admin, given, secret);
      if (classId) await enrolStudents(together, admin, { classId, studentIds: [id], skipToday });
      return { person: await loadPerson(trx, admin, id), password: secret.password };
    });
  });

  serve("PUT /admin/api/people/:id/names", ({ admin, params, body }) =>
    renamePerson(context, admin, params.id, body),
  );

  serve("PUT /admin/api/people/:id/active", ({ admin, params, body }) =>
    setAccountActive(context, admin, params.id, body.active),
  );

  serve("POST /admin/api/people/:id/reset-password", async ({ admin, params }) => ({
    password: await resetPassword(context, admin, params.id),
  }));

  serve("POST /admin/api/people/:id/cancel-deletion", async ({ admin, params }) => {
    await cancelDeletion(context, admin, params.id);
  });

  serve("POST /admin/api/people/:id/erase", async ({ admin, params, body }) => {
    const { displayName } = await loadPerson(db, admin, params.id);
    if (cleanText(body.name) !== cleanText(displayName)) {
      throw new Refusal("name_differs", "That is not the person's name.");
    }
    await eraseAccounts(context, admin, [params.id]);
  });
};
