// Writes fixtures/<version>: what the server and the app store after one afternoon's homework.
import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { ACTIVITY_TYPES } from "@english-homework/core";
import { addAcademy } from "../apps/server/src/admin/academies";
import { commandLineAdmin } from "../apps/server/src/admin/admin-log";
import { localClips, localTable } from "../apps/server/src/admin/commands/local-files";
import { backUp, prepareBackupFolder } from "../apps/server/src/admin/copy/backup";
import { importRoster } from "../apps/server/src/admin/roster/import-roster";
import { importTextbook } from "../apps/server/src/admin/textbook/import-textbook";
import { packagePath } from "../apps/server/src/package-path";
import { startTestServer, type TestServer } from "../apps/server/test/support/test-server";
import { APP_FOLDER } from "./expo";
import { callerOf, liveTheTerm, PASSWORD } from "./fixture/term";

const { version } = JSON.parse(readFileSync(packagePath("package.json"), "utf8"));
const target = packagePath("fixtures", version);
if (existsSync(target)) {
  console.error(`fixtures/${version} exists, and a release's fixture is never made again.`);
  process.exit(1);
}

async function importAcademy({ context }: TestServer) {
  const admin = commandLineAdmin("sunrise");
  const table = (name: string) => localTable(packagePath("scripts/fixture", name));
  await addAcademy(context, admin, { name: "Sunrise English", timeZone: "Asia/Seoul" });
  await importRoster(context, admin, await table("roster.csv"));
  await importTextbook(context, admin, await table("textbook.csv"), {
    readClip: localClips(packagePath("apps/server/test/support/audio")),
  });
}

/** The app's services need React Native's modules, which only Jest supplies off a phone. */
function runPhone(serverUrl: string, folder: string) {
  const jest = createRequire(import.meta.url).resolve("jest/bin/jest");
  const args = ["--config", JSON.stringify(phoneProject())];
  return promisify(execFile)(process.execPath, [jest, ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, FIXTURE_SERVER: serverUrl, FIXTURE_PHONE: folder },
  });
}

function phoneProject() {
  const { projects, ...shared } = createRequire(import.meta.url)(
    join(APP_FOLDER, "jest.config.js"),
  );
  return { ...shared, ...projects[0], testMatch: ["**/testing/releases/make-phone.ts"] };
}

async function liveTheAfternoon(server: TestServer, folder: string) {
  const call = callerOf(server);
  const credentials = { loginId: "grace", password: PASSWORD };
  const teacher = await call(null, "POST", "/auth/login", credentials);
  const [maple] = await call(teacher, "GET", "/classes");
  const [textbook] = await call(teacher, "GET", "/textbooks");
  await call(teacher, "POST", "/assignments", {
    classId: maple.id,
    unitId: textbook.units[0].id,
    activityTypes: ACTIVITY_TYPES,
    dueDate: "2027-03-10",
  });

  // The app goes by the server's clock, so that one has to keep up with the phone's script.
  server.app.server.prependListener("request", ({ headers }) =>
    server.setTime(String(headers["fixture-time"])),
  );
  await runPhone(server.url, join(folder, "phone"));
  server.setTime("2027-03-10T07:30:00Z");

  const [recording] = await call(teacher, "GET", "/recordings");
  const review = { status: "reviewed", comment: "잘했어요! Well read." };
  await call(teacher, "PATCH", `/recordings/${recording.id}`, review);
}

// Made elsewhere first, so that a failure leaves no half of a fixture.
const scratch = mkdtempSync(join(tmpdir(), "homework-fixture-"));
const remove = async () => rmSync(scratch, { recursive: true });
try {
  const data = { env: { DATA_DIR: join(scratch, "data") }, remove };
  const server = await startTestServer({ data, time: "2027-03-10T06:00:00Z" });
  try {
    await importAcademy(server);
    await liveTheAfternoon(server, scratch);
    await liveTheTerm(server);
    await prepareBackupFolder(join(scratch, "backup"));
    await backUp(server.context, join(scratch, "backup"));
  } finally {
    await server.close();
  }
  cpSync(scratch, target, { recursive: true });
  console.log(`Wrote fixtures/${version}. Commit it with the release.`);
} finally {
  await remove();
}
