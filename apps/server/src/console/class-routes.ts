import { consoleClassEndpoints } from "@english-homework/core/endpoints";
import {
  addTeacher,
  enrolStudents,
  moveStudents,
  removeStudents,
  removeTeacher,
  setLeadTeacher,
} from "../admin/class-members";
import { addClass, renameClass, requireClass, setClassArchived } from "../admin/classes";
import { listStudents } from "../admin/find-people";
import { listClasses } from "../admin/list-classes";
import { writeTransaction } from "../db/transactions";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";

export const classRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, consoleClassEndpoints);
  const { db } = context;

  serve("GET /admin/api/classes", ({ admin }) => listClasses(db, admin));

  serve("GET /admin/api/classes/:id/students", async ({ admin, params }) => {
    await requireClass(db, admin, params.id);
    return listStudents(db, admin, params.id);
  });

  serve("POST /admin/api/classes", ({ admin, body: { name, teacherId } }) =>
    writeTransaction(db, async (trx) => {
      const together = { ...context, db: trx };
      const classId = await addClass(together, admin, name);
      if (teacherId) await setLeadTeacher(together, admin, { classId, teacherId });
      return { id: classId };
    }),
  );

  serve("PUT /admin/api/classes/:id/name", ({ admin, params, body }) =>
    renameClass(context, admin, params.id, body.name),
  );

  serve("PUT /admin/api/classes/:id/archived", ({ admin, params, body }) =>
    setClassArchived(context, admin, params.id, body.archived),
  );

  serve("POST /admin/api/classes/:id/enrol", async ({ admin, params, body }) => {
    await enrolStudents(context, admin, { ...body, classId: params.id });
  });

  serve("POST /admin/api/classes/:id/unenrol", async ({ admin, params, body }) => {
    await removeStudents(context, admin, { ...body, classId: params.id });
  });

  serve("POST /admin/api/classes/:id/move", async ({ admin, params, body }) => {
    await moveStudents(context, admin, { ...body, classId: params.id });
  });

  serve("PUT /admin/api/classes/:id/lead-teacher", async ({ admin, params, body }) => {
    await setLeadTeacher(context, admin, { ...body, classId: params.id });
  });

  serve("POST /admin/api/classes/:id/co-teachers", async ({ admin, params, body }) => {
    await addTeacher(context, admin, { ...body, classId: params.id });
  });

  serve("DELETE /admin/api/classes/:id/co-teachers/:teacherId", async ({ admin, params }) => {
    await removeTeacher(context, admin, { classId: params.id, teacherId: params.teacherId });
  });
};
