import { afterAll, expect, test } from "vitest";
import { homeworkSteps } from "../../test/support/homework-steps";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer();
afterAll(server.close);

/** Due on 10 March in Seoul, and sent at noon on the 11th. */
async function send(createdAt, sentAt, meanwhile) {
  server.setTime("2027-03-10T04:00:00Z");
  const school = await server.make.school();
  const homework = await school.assign({ dueDate: "2027-03-10" });
  await meanwhile?.(school, homework);
  server.setTime("2027-03-11T03:00:00Z");
  const attempts = homeworkSteps(server, school)
    .answers(homework)
    .map((one) => ({ ...one, createdAt }));
  return server.call(school.student, "POST", "/attempts", { attempts, sentAt });
}

test.each([
  [
    "a right clock",
    "2027-03-10T14:00:00Z",
    "2027-03-11T03:00:00Z",
    "2027-03-10T14:00:00.000Z",
    false,
  ],
  [
    "a clock set back a day",
    "2027-03-10T02:00:00Z",
    "2027-03-10T03:00:00Z",
    "2027-03-11T02:00:00.000Z",
    true,
  ],
  [
    "a clock 12 hours fast",
    "2027-03-11T02:00:00Z",
    "2027-03-11T15:00:00Z",
    "2027-03-10T14:00:00.000Z",
    false,
  ],
  ["no sentAt", "2027-03-10T05:00:00Z", undefined, "2027-03-10T05:00:00.000Z", false],
  [
    "an absurd sentAt",
    "9999-01-01T00:00:00Z",
    "0001-01-01T00:00:00Z",
    "2027-03-11T03:00:00.000Z",
    true,
  ],
])("with %s, work is stored at its true time", async (_, createdAt, sentAt, updatedAt, late) => {
  const { body, headers } = await send(createdAt, sentAt);
  expect(body.progress).toMatchObject([{ updatedAt, late }]);
  expect(headers["server-time"]).toBe("2027-03-11T03:00:00.000Z");
});

test("a fast clock does not put answers after a withdrawal", async () => {
  const { body } = await send("2027-03-11T02:00:00Z", "2027-03-11T15:00:00Z", (school, { id }) => {
    server.setTime("2027-03-10T20:00:00Z");
    return server.call(school.teacher, "DELETE", `/assignments/${id}`);
  });
  expect(body.results.map(({ status }) => status)).toEqual(["accepted", "accepted", "accepted"]);
});
