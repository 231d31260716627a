import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { enrol } from "../classes/roster";
import { recordingsFolderOf } from "../recordings/submit-recording";
import { startTestServer } from "../../test/support/test-server";
import { contentsReader } from "../../test/support/stored-data";
import { rowsOf, runAdmin } from "../../test/support/admin/admin-console";
import { addHistory, play, tracesIn } from "../../test/support/admin/history";

let server, school;
const ERASED = { status: 403, body: { code: "account_erased" } };
const admin = (...args) => runAdmin(server.data.env, ...args);

beforeEach(async () => {
  server = await startTestServer();
  school = await server.make.school();
});
afterEach(() => server.close());

/** Which of the texts are in any row, or in any byte of the data folder. */
async function traces(texts) {
  const rows = await (await contentsReader(server.context))();
  const onDisk = await tracesIn(server.context.settings.dataDir, texts);
  return texts.filter((text) => onDisk.includes(text) || rows.join().includes(text));
}

test("after an erase, the name and answers are nowhere, and a classmate's are intact", async () => {
  const [loginId, displayName, answer, comment] = ["Zelda.Quill", "차은별", "xylophone", "Bravo Z"];
  const zelda = await server.make.student(school.academy, { loginId, displayName });
  await enrol(server.context.db, { classId: school.class.id, studentId: zelda.id }, new Date());
  let hers, theirs;
  // Enough to split pages, which leaves old copies of rows behind.
  for (let round = 0; round < 15; round++) {
    hers = await addHistory(server, school, zelda, answer.repeat(round + 1));
    theirs = await addHistory(server, school, school.student, "a classmate's answer");
  }
  await server.call(school.teacher, "PATCH", `/recordings/${hers.id}`, {
    status: "reviewed",
    comment,
  });
  // What a server killed in the middle of an upload leaves.
  await writeFile(
    join(server.data.env.DATA_DIR, "files", recordingsFolderOf(zelda.id), ".draft"),
    answer,
  );
  await server.call(zelda, "POST", "/account/deletion-request");
  const reportOf = ({ id }) => server.call(school.teacher, "GET", `/students/${id}/report`);
  const classmateReport = (await reportOf(school.student)).body;
  const personal = [loginId, loginId.toLowerCase(), displayName, answer, comment];

  expect(rowsOf((await admin("deletion-requests")).stdout)).toMatchObject([{ loginId }]);
  await expect(admin("erase", loginId)).rejects.toThrow(/차은별.*--yes/);
  await expect(admin("erase", loginId, "nobody", "--yes")).rejects.toThrow("No account");
  expect(await traces(personal)).toEqual(personal);

  await admin("erase", loginId, "--yes");
  expect(await traces(personal)).toEqual([]);
  expect(rowsOf((await admin("deletion-requests")).stdout)).toEqual([]);
  expect(await server.call(zelda, "GET", "/me")).toMatchObject(ERASED);
  const { refreshToken } = zelda;
  expect(await server.call(null, "POST", "/auth/refresh", { refreshToken })).toMatchObject(ERASED);
  expect((await reportOf(school.student)).body).toEqual(classmateReport);
  expect(await play(server, school.teacher, theirs)).toBe("a classmate's answer");

  const users = rowsOf((await admin("list", "users", "--academy", school.academy.id)).stdout);
  const stub = users.find((user) => user.status === "erased");
  expect(stub).toMatchObject({ name: "Erased account", class: "" });
  await expect(admin("enable", stub.loginId)).rejects.toThrow("was erased");
  expect((await admin("erase", stub.loginId, "--yes")).stdout).toContain(stub.loginId);
});

test("erasing a teacher leaves the class and its work to the next one", async () => {
  const recording = await addHistory(server, school, school.student, "an answer");
  await admin("erase", school.teacher.loginId, "--yes");
  expect(await traces([school.teacher.loginId])).toEqual([]);
  const successor = await server.make.teacher(school.academy);
  await admin("set-teacher", successor.loginId, "--class", school.class.name);
  expect(await play(server, successor, recording)).toBe("an answer");
});
