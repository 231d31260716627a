import { randomUUID } from "node:crypto";
import { setupPath } from "../../../../src/admin/setup";
import { addCoTeacher } from "../../../../src/classes/teachers";
import { startConsoleSession } from "../../../../src/console/sign-in";
import { TEST_PASSWORD } from "../../../support/builders";
import { about, forAdmins, plain, type AccessRows, type Example } from "../access-rows";
import type { Cast } from "../cast";
import { credentials, samePassword } from "./accounts";

/** A class of the owner's academy with a student and a co-teacher, for one request to change. */
async function spares({ server: { make, context }, people }: Cast) {
  const academy = { id: people.owner.academyId };
  const [student, teacher] = [await make.student(academy), await make.teacher(academy)];
  const group = await make.class(await make.teacher(academy), [student]);
  await addCoTeacher(context.db, group.id, teacher.id);
  return { student, teacher, group };
}
type BodyOf = (made: Awaited<ReturnType<typeof spares>>, cast: Cast) => object | Promise<object>;

const spare =
  (name: "student" | "group", body?: BodyOf): Example =>
  async (cast) => {
    const made = await spares(cast);
    const params = { id: made[name].id, teacherId: made.teacher.id };
    return { params, body: await body?.(made, cast) };
  };

const setup: Example = ({ server }) => ({
  body: {
    ...{ token: setupPath(server.context).split("#")[1], academyName: "Late", timeZone: "UTC" },
    ...{ displayName: "Late", loginId: "late", password: TEST_PASSWORD },
  },
});
const otherSession: Example = async ({ server }, caller) =>
  caller
    ? { as: await startConsoleSession(server.context, { id: caller.id, passwordHash: "" }) }
    : {};
const academy: Example = () => ({ body: { name: "Maple English", publicUrl: "" } });
const owner: Example = ({ people }) => ({ params: { id: people.owner.id } });
const newPerson: Example = async (cast) => ({
  body: {
    loginId: randomUUID(),
    displayName: "New",
    role: "student",
    classId: (await spares(cast)).group.id,
  },
});
const newClass: Example = async (cast) => ({
  body: { name: randomUUID(), teacherId: (await spares(cast)).teacher.id },
});
const itsStudent = spare("group", ({ student }) => ({ studentIds: [student.id] }));
const itsTeacher = spare("group", ({ teacher }) => ({ teacherId: teacher.id }));
const move = spare("group", async ({ student }, cast) => ({
  studentIds: [student.id],
  toClassId: (await spares(cast)).group.id,
}));
const page: Example = () => ({ params: { "*": "people" } });

// prettier-ignore
export const rows: AccessRows = {
  //                        anon owner mate teach other for.S for.T off
  "GET /admin":            [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /admin/*":          [[200, 200, 200, 200, 200, 200, 200, 200], page],
  "POST /admin/api/setup": [[403, 403, 403, 403, 403, 403, 403, 403], setup],
  "POST /admin/api/login": [[401, 403, 403, 403, 403, 403, 403, 403], credentials, [200, 200]],

  //                                                     admin foreign
  "POST /admin/api/logout":                     forAdmins([204, 204], otherSession),
  "GET /admin/api/me":                          forAdmins([200, 200], plain),
  "POST /admin/api/password":                   forAdmins([204, 204], samePassword),
  "PUT /admin/api/academy":                     forAdmins([204, 204], academy),
  "GET /admin/api/overview":                    forAdmins([200, 200], plain),
  "GET /admin/api/people":                      forAdmins([200, 200], plain),
  "GET /admin/api/people/:id":                  forAdmins([200, 404], owner),
  "POST /admin/api/people":                     forAdmins([200, 404], newPerson),
  "PUT /admin/api/people/:id/names":            forAdmins([204, 404], spare("student", () => ({ displayName: "Other" }))),
  "PUT /admin/api/people/:id/active":           forAdmins([204, 404], spare("student", () => ({ active: false }))),
  "POST /admin/api/people/:id/reset-password":  forAdmins([200, 404], spare("student")),
  "POST /admin/api/people/:id/cancel-deletion": forAdmins([204, 404], owner),
  "POST /admin/api/people/:id/erase":           forAdmins([204, 404], spare("student", ({ student }) => ({ name: student.displayName }))),
  "GET /admin/api/classes":                     forAdmins([200, 200], plain),
  "GET /admin/api/classes/:id/students":        forAdmins([200, 404], about("class")),
  "POST /admin/api/classes":                    forAdmins([200, 404], newClass),
  "PUT /admin/api/classes/:id/name":            forAdmins([204, 404], spare("group", () => ({ name: randomUUID() }))),
  "PUT /admin/api/classes/:id/archived":        forAdmins([204, 404], spare("group", () => ({ archived: true }))),
  "POST /admin/api/classes/:id/enrol":          forAdmins([204, 404], itsStudent),
  "POST /admin/api/classes/:id/unenrol":        forAdmins([204, 404], itsStudent),
  "POST /admin/api/classes/:id/move":           forAdmins([204, 404], move),
  "PUT /admin/api/classes/:id/lead-teacher":    forAdmins([204, 404], itsTeacher),
  "POST /admin/api/classes/:id/co-teachers":    forAdmins([204, 404], itsTeacher),
  "DELETE /admin/api/classes/:id/co-teachers/:teacherId": forAdmins([204, 404], spare("group")),
  "GET /admin/api/log":                         forAdmins([200, 200], plain),
};
