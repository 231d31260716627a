import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/support/test-server";
import { DAILY_BYTES, spendAllowance } from "./daily-allowance";

const NOW = "2027-03-10T03:00:00.000Z";
const server = await startTestServer({ time: NOW });
afterAll(server.close);

test("past the day's allowance, practice is set aside but what counts is stored", async () => {
  const { student, students, unit, assign } = await server.make.school();
  const assignment = await assign({ activityTypes: ["vocab", "dictation"] });
  async function send(from, ...answers) {
    const attempts = answers.map((answer) => server.make.attempt(assignment, ...answer));
    const { body } = await server.call(from, "POST", "/attempts", { attempts });
    return body.results.map(({ status }) => status);
  }
  const sentence = ["dictation", unit.sentences[0], "it is raining"];
  const word = (answer) => ["vocab", unit.words[0], answer];
  const bytes = DAILY_BYTES.practice - 500;
  await spendAllowance(server.context.db, {
    studentId: student.id,
    kind: "practice",
    bytes,
    at: NOW,
  });

  expect(await send(student, sentence, sentence, sentence)).toEqual([
    "accepted",
    "accepted",
    "rejected",
  ]);
  expect(await send(student, word("unknown"), word("knew"))).toEqual(["accepted", "accepted"]);
  expect(await send(students[1], sentence, sentence)).toEqual(["accepted", "accepted"]);
  server.setTime("2027-03-11T00:00:00Z");
  expect(await send(student, sentence)).toEqual(["accepted"]);
});
