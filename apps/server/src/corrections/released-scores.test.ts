import { expect, onTestFinished, test } from "vitest";
import { copyOfData, DAY_AFTER_FIXTURES } from "../../test/support/releases";
import { startTestServer } from "../../test/support/test-server";

test("a correction to what 0.1.0 stored changes that answer's marks and no others", async () => {
  const data = await copyOfData("0.1.0");
  const server = await startTestServer({ data, time: DAY_AFTER_FIXTURES });
  onTestFinished(() => server.close().finally(data.remove));
  const { call, context } = server;
  const credentials = { loginId: "grace", password: "fixture-password" };
  const { body: teacher } = await call(null, "POST", "/auth/login", credentials);
  const rows = async () =>
    (await context.db.selectFrom("progress").selectAll().orderBy("activityType").execute()).map(
      ({ revision, ...row }) => row,
    );
  const before = await rows();
  const [dictation, fillBlank, vocab] = before;
  const report = async () =>
    (await call(teacher, "GET", `/students/${vocab.studentId}/report`)).body;
  const { trend, wrongItems } = await report();
  expect(trend).toMatchObject([{ score: 63 }]);

  const { item, answer } = wrongItems.find(({ activityType }) => activityType === "fillBlank");
  const { body } = await call(
    teacher,
    "POST",
    `/assignments/${vocab.assignmentId}/accepted-answers`,
    {
      activityType: "fillBlank",
      itemId: item.id,
      answer,
    },
  );
  expect(await rows()).toEqual([
    dictation,
    { ...fillBlank, score: 100, wrongStreak: 0, results: expect.any(String) },
    vocab,
  ]);
  expect((await report()).trend).toMatchObject([{ score: 75 }]);
  await call(teacher, "DELETE", `/accepted-answers/${body.id}`);
  expect(await rows()).toEqual(before);
});
