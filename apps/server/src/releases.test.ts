import { readFileSync } from "node:fs";
import { describe, expect, onTestFinished, test } from "vitest";
import { fixture } from "../test/support/audio";
import { packagePath } from "./package-path";
import { FORMS_OF_DATA } from "../test/support/release-forms";
import { DAY_AFTER_FIXTURES, releases } from "../test/support/releases";
import { startTestServer } from "../test/support/test-server";

const { version } = JSON.parse(readFileSync(packagePath("package.json"), "utf8"));

test("this release has its fixture", () => {
  expect(releases()).toContain(version);
});

function savedSignIn(release) {
  const keychain = readFileSync(
    packagePath("fixtures", release, "phone/secure-store.json"),
    "utf8",
  );
  return JSON.parse(JSON.parse(keychain)["sign-in"]).session;
}

describe.each(releases())("what release %s stored", (release) => {
  test.each(FORMS_OF_DATA)("opens whole from its %s", async (form, open) => {
    const data = await open(release);
    const server = await startTestServer({ data, time: DAY_AFTER_FIXTURES });
    onTestFinished(() => server.close().finally(data.remove));
    const get = async (as, url) => (await server.call(as, "GET", url)).body;
    const post = async (url, body) => (await server.call(null, "POST", url, body)).body;
    async function bytesAt(as, url) {
      const reply = await fetch(url, { headers: { authorization: `Bearer ${as.accessToken}` } });
      return Buffer.from(await reply.arrayBuffer());
    }

    const { refreshToken } = savedSignIn(release);
    const resumed = await post("/auth/refresh", { refreshToken });
    // A restore ends every session.
    expect(resumed.code).toBe(form === "backup" ? "unauthorised" : undefined);
    const mina = await post("/auth/login", { loginId: "0042", password: "fixture-password" });
    expect(mina.user).toMatchObject({
      loginId: "0042",
      displayName: "김민아",
      academyName: "Sunrise English",
      timeZone: "Asia/Seoul",
    });
    const teacher = await post("/auth/login", { loginId: "grace", password: "fixture-password" });

    const [{ id }, ...others] = await get(mina, "/assignments");
    expect(others).toEqual([]);
    const homework = await get(mina, `/assignments/${id}`);
    expect(homework).toMatchObject({
      title: "Unit 1: Mornings",
      textbookTitle: "Everyday English",
      className: "Maple",
      dueDate: "2027-03-10",
      words: [
        { term: "bus", meaning: "버스" },
        { term: "tea", meaning: "차" },
      ],
      sentences: [
        {
          english: "We go to school by bus.",
          translation: "우리는 버스로 학교에 가요.",
          blankWordIndexes: [5],
        },
        { english: "I like tea.", translation: "나는 차를 좋아해요.", blankWordIndexes: [1, 2] },
      ],
      activities: [
        {
          activityType: "vocab",
          status: "done",
          score: 50,
          results: [{ score: 100 }, { score: 0 }],
        },
        {
          activityType: "fillBlank",
          status: "done",
          score: 75,
          updatedAt: "2027-03-10T07:05:00.000Z",
        },
        { activityType: "dictation", status: "inProgress", itemsDone: 1, results: [{ score: 83 }] },
        { activityType: "composition", status: "notStarted" },
        { activityType: "speaking", status: "notStarted" },
      ],
    });
    const clip = await bytesAt(mina, server.url + homework.sentences[0].audioPath);
    expect(clip.equals(fixture("index-first.m4a"))).toBe(true);

    const report = await get(teacher, `/students/${mina.user.id}/report`);
    expect(report.wrongItems).toMatchObject([
      { activityType: "dictation", answer: "We go to school by boat", score: 83 },
      { activityType: "fillBlank", answer: "like\ncoffee", score: 50 },
      { activityType: "vocab", answer: "unknown", score: 0 },
    ]);
    const attempts = await server.context.db.selectFrom("attempts").select("studentId").execute();
    expect(attempts.filter(({ studentId }) => studentId === mina.user.id)).toHaveLength(6);
    const [maple] = await get(teacher, "/classes");
    expect(maple.students.map(({ displayName }) => displayName).sort()).toEqual([
      "Jun Park",
      "김민아",
    ]);

    const recordings = await get(mina, "/recordings");
    expect(recordings).toMatchObject([
      {
        english: "We go to school by bus.",
        autoScore: 100,
        status: "reviewed",
        comment: "잘했어요! Well read.",
      },
    ]);
    const { url } = await get(teacher, `/recordings/${recordings[0].id}/playback`);
    const sound = await bytesAt(teacher, server.url + new URL(url).pathname + new URL(url).search);
    expect(sound.equals(fixture("phone.m4a"))).toBe(true);
  });
});
