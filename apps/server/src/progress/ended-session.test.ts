import { afterAll, describe, expect, test } from "vitest";
import { runAdmin } from "../../test/support/admin/admin-console";
import { homeworkSteps } from "../../test/support/homework-steps";
import { contentsReader } from "../../test/support/stored-data";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer();
afterAll(server.close);
const readContents = await contentsReader(server.context);
const admin = (...args) => runAdmin(server.data.env, ...args);

const expire = ({ id }) =>
  server.context.db
    .updateTable("sessions")
    .set({ expiresAt: new Date().toISOString() })
    .where("userId", "=", id)
    .execute();

describe.each([
  [
    "sign-out",
    401,
    ({ refreshToken }) => server.call(null, "POST", "/auth/logout", { refreshToken }),
  ],
  ["expiry", 401, expire],
  ["a new password", 401, ({ loginId }) => admin("reset-password", loginId)],
  ["disabling the student", 401, ({ loginId }) => admin("disable", loginId)],
  ["disabling the academy", 401, ({ academyId }) => admin("disable-academy", academyId)],
  ["erasure", 403, ({ loginId }) => admin("erase", loginId, "--yes")],
])("between two batches, %s", (_, status, end) => {
  test.each([
    ["a new answer", ([, second]) => second],
    ["the same answer", ([first]) => first],
    ["an answer to no homework", ([, second]) => ({ ...second, assignmentId: "none" })],
  ])("refuses %s", async (_, pick) => {
    const school = await server.make.school();
    const answers = homeworkSteps(server, school).answers(await school.assign());
    const send = (one) => server.call(school.student, "POST", "/attempts", { attempts: [one] });
    expect((await send(answers[0])).status).toBe(200);

    await end(school.student);
    const before = await readContents();
    expect((await send(pick(answers))).status).toBe(status);
    expect(await readContents()).toEqual(before);
    // From then on, it is refused before its body is looked at.
    expect((await send("malformed")).status).toBe(status);
  });
});
