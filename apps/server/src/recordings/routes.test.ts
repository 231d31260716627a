import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { decodeAudio } from "../audio/decode-audio";
import { fixture } from "../../test/support/audio";
import { postAudio } from "../../test/support/audio/post-audio";
import { unenrol } from "../classes/roster";
import { startTestServer } from "../../test/support/test-server";
import { setTeacher } from "../classes/teachers";
import { DAILY_BYTES, spendAllowance } from "../accounts/daily-allowance";
import { MAX_RECORDINGS_PER_SENTENCE } from "./recording-bounds";
import { recordingsFolderOf } from "./submit-recording";

const NOW = "2027-03-10T03:00:00.000Z";
const secondsLater = (seconds) => new Date(Date.parse(NOW) + seconds * 1000).toISOString();
const server = await startTestServer({ time: NOW, env: { LOG_LEVEL: "silent" } });
afterAll(server.close);
afterEach(() => server.setTime(NOW));
const { call, make } = server;
const { db, files } = server.context;
const m4a = fixture("phone.m4a");

async function speakingClass() {
  const school = await make.school();
  const { id: assignmentId } = await school.assign({ activityTypes: ["speaking"] });
  const take = {
    assignmentId,
    sentenceId: school.unit.sentences[0].id,
    durationMs: 1950,
    autoScore: 80,
  };
  async function submit({ as = school.student, audio = m4a, ...fields } = {}) {
    const reply = await postAudio(`${server.url}/recordings`, as, { ...take, ...fields }, audio);
    return { status: reply.status, body: await reply.json() };
  }
  const storedFiles = () => files.list(recordingsFolderOf(school.student.id));
  return { ...school, take, submit, storedFiles };
}

const idsSeenBy = async (user, query = "") =>
  (await call(user, "GET", `/recordings${query}`)).body.map(({ id }) => id);
const countsOf = async (user) => (await call(user, "GET", "/recordings/counts")).body;
const linkFor = async (user, id) => {
  const { url } = (await call(user, "GET", `/recordings/${id}/playback`)).body;
  return server.url + new URL(url).pathname;
};
const review = (teacher, id, comment) =>
  call(teacher, "PATCH", `/recordings/${id}`, { status: "reviewed", comment });

describe("submitting", () => {
  test("stores the take and tells the student and the teacher, but no classmate", async () => {
    const { submit, take, student, students, teacher, class: group } = await speakingClass();
    const [own, teachers, classmates] = await Promise.all(
      [student, teacher, students[1]].map(server.connect),
    );
    const { body } = await submit();

    expect(body).toMatchObject({
      ...take,
      studentId: student.id,
      teacherId: teacher.id,
      status: "submitted",
      english: "It's raining.",
    });
    expect(body).not.toHaveProperty("filePath");
    const event = {
      event: "recording:changed",
      payload: { recordingId: body.id, classId: group.id },
    };
    for (const { heard } of [own, teachers]) await expect.poll(() => heard).toContainEqual(event);
    await classmates.join(group);
    expect(classmates.heard).not.toContainEqual(event);
  });

  test("the same id sent at once and again later makes one recording and one file", async () => {
    const { submit, storedFiles, teacher } = await speakingClass();
    const id = crypto.randomUUID();
    const replies = [
      ...(await Promise.all([1, 2, 3].map(() => submit({ id })))),
      await submit({ id }),
    ];
    for (const reply of replies) expect(reply).toEqual({ status: 200, body: replies[0].body });
    expect(await idsSeenBy(teacher)).toEqual([id]);
    expect(await storedFiles()).toHaveLength(1);
  });

  test("a classmate's id neither reveals nor replaces their recording", async () => {
    const { submit, students } = await speakingClass();
    const { body } = await submit();
    expect((await submit({ id: body.id, as: students[1] })).status).toBe(403);
    expect(await files.list(recordingsFolderOf(students[1].id))).toEqual([]);
  });

  test("a storage failure leaves no row, and the retry succeeds", async () => {
    const { submit, student } = await speakingClass();
    const id = crypto.randomUUID();
    vi.spyOn(files, "put").mockRejectedValueOnce(new Error("The disk is full"));
    expect((await submit({ id })).status).toBe(500);
    expect(await idsSeenBy(student)).toEqual([]);
    await submit({ id });
    expect((await fetch(await linkFor(student, id))).status).toBe(200);
  });

  test("refuses the wrong person, assignment, sentence or file, and stores nothing", async () => {
    const { submit, storedFiles, academy, teacher, unit } = await speakingClass();
    const refusals = await Promise.all([
      submit({ as: teacher }),
      submit({ as: await make.student(academy) }),
      submit({ assignmentId: "unknown" }),
      submit({ sentenceId: unit.words[0].id }),
      submit({ autoScore: 101 }),
      submit({ audio: Buffer.from("<script>") }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 404, 400, 400, 422]);
    expect(await storedFiles()).toEqual([]);
  });

  test("refuses more of one sentence than anyone would send", async () => {
    const { submit, unit } = await speakingClass();
    const replies = await Promise.all(Array.from({ length: MAX_RECORDINGS_PER_SENTENCE }, submit));
    expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
    expect((await submit()).body.code).toBe("too_many_recordings");
    expect((await submit({ id: replies[0].body.id })).status).toBe(200);
    expect((await submit({ sentenceId: unit.sentences[1].id })).status).toBe(200);
  });

  test("a take that arrives after the homework was withdrawn is kept", async () => {
    const { submit, take, teacher } = await speakingClass();
    expect((await call(teacher, "DELETE", `/assignments/${take.assignmentId}`)).status).toBe(200);
    expect((await submit()).status).toBe(200);
  });
});

describe("playback", () => {
  test("a phone's take is served as it is, and by range", async () => {
    const { submit, teacher } = await speakingClass();
    const link = await linkFor(teacher, (await submit()).body.id);
    expect(link).toMatch(/\.m4a$/);
    expect(Buffer.from(await (await fetch(link)).arrayBuffer())).toEqual(m4a);

    const ranged = (range) => fetch(link, { headers: { range, "accept-encoding": "gzip" } });
    const probe = await ranged("bytes=0-1");
    expect(probe.status).toBe(206);
    expect(Object.fromEntries(probe.headers)).toMatchObject({
      "content-range": `bytes 0-1/${m4a.length}`,
      "content-length": "2",
      "content-type": "audio/mp4",
      "cache-control": "no-store",
    });
    expect(Buffer.from(await (await ranged("bytes=-9")).arrayBuffer())).toEqual(m4a.subarray(-9));
    expect((await ranged(`bytes=${m4a.length}-`)).status).toBe(416);
  });

  test("a take recorded in Chrome is served as MP3, which iOS plays", async () => {
    const { submit, student } = await speakingClass();
    const link = await linkFor(student, (await submit({ audio: fixture("chrome.webm") })).body.id);
    const reply = await fetch(link);
    expect([link.slice(-4), reply.headers.get("content-type")]).toEqual([".mp3", "audio/mpeg"]);
    expect((await decodeAudio(await reply.bytes(), 25)).container).toBe("mp3");
  });

  test("a link lasts 60 seconds", async () => {
    const { submit, student } = await speakingClass();
    const link = await linkFor(student, (await submit()).body.id);
    server.setTime(secondsLater(59));
    expect((await fetch(link)).status).toBe(200);
    server.setTime(secondsLater(60));
    expect((await fetch(link)).status).toBe(403);
  });

  test("a link altered in any part is refused", async () => {
    const { submit, student, teacher } = await speakingClass();
    const [{ body: first }, { body: second }] = [await submit(), await submit()];
    const link = await linkFor(student, first.id);
    const altered = [
      link.replace(first.id, second.id),
      link.replace(student.id, teacher.id),
      link.replace(/\/\d{13}\//, "/9999999999999/"),
      link.replace(/.\.m4a$/, "~.m4a"),
      link.replace(/m4a$/, "mp3"),
    ];
    for (const url of altered) expect((await fetch(url)).status, url).toBe(403);
  });
});

describe("access", () => {
  test("classmates, other teachers and other academies get 403", async () => {
    const { submit, academy, students } = await speakingClass();
    const { id } = (await submit()).body;
    const elsewhere = await make.school();
    for (const user of [
      students[1],
      await make.teacher(academy),
      elsewhere.teacher,
      elsewhere.student,
    ]) {
      expect((await call(user, "GET", `/recordings/${id}`)).status).toBe(403);
      expect((await call(user, "GET", `/recordings/${id}/playback`)).status).toBe(403);
      expect((await review(user, id, "Hello")).status).toBe(403);
      expect(await idsSeenBy(user)).toEqual([]);
    }
  });

  test("follows the class's current teacher, links already issued included", async () => {
    const { submit, academy, teacher, class: group } = await speakingClass();
    const { id } = (await submit()).body;
    const link = await linkFor(teacher, id);
    const successor = await make.teacher(academy);
    await setTeacher(db, group.id, successor.id);

    expect((await fetch(link)).status).toBe(403);
    expect(await idsSeenBy(teacher)).toEqual([]);
    expect((await review(successor, id, "Good")).body.teacherId).toBe(successor.id);
  });

  test("a student who leaves keeps their recordings, and they stay in the queue", async () => {
    const { submit, student, teacher, academy, class: group } = await speakingClass();
    const { id } = (await submit()).body;
    await unenrol(db, { classId: group.id, studentId: student.id }, new Date(NOW));
    expect(await idsSeenBy(student)).toEqual([id]);
    expect((await call(teacher, "GET", `/recordings/${id}/playback`)).status).toBe(200);
    expect((await countsOf(teacher)).submitted).toBe(1);
    const nextTeacher = await make.teacher(academy);
    await make.class(nextTeacher, [student]);
    expect(await idsSeenBy(nextTeacher)).toEqual([]);
  });
});

describe("what one student can store", () => {
  test("uploads sent together stop at the sentence's cap, and leave no file over", async () => {
    const { submit, storedFiles } = await speakingClass();
    for (let n = 0; n < MAX_RECORDINGS_PER_SENTENCE - 2; n++) await submit();
    const replies = await Promise.all(Array.from({ length: 8 }, () => submit()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(6).fill(409)]);
    expect(await storedFiles()).toHaveLength(MAX_RECORDINGS_PER_SENTENCE);
  });

  test("a padded file is stored at the size of its sound", async () => {
    const { submit, storedFiles } = await speakingClass();
    const freeBox = Buffer.alloc(4 * 2 ** 20);
    freeBox.writeUInt32BE(freeBox.length);
    freeBox.write("free", 4);
    expect((await submit({ audio: Buffer.concat([m4a, freeBox]) })).status).toBe(200);
    expect(await files.size((await storedFiles())[0])).toBeLessThan(20_000);
  });

  test("past the day's allowance, a take waits for the next day", async () => {
    const { submit, storedFiles, student } = await speakingClass();
    const bytes = DAILY_BYTES.recordings;
    await spendAllowance(db, { studentId: student.id, kind: "recordings", bytes, at: NOW });
    expect([(await submit({ id: "waits" })).status, await storedFiles()]).toEqual([429, []]);
    server.setTime("2027-03-11T00:00:00Z");
    expect((await submit({ id: "waits" })).status).toBe(200);
  });

  test("a leaver can send only what was recorded before leaving", async () => {
    const { submit, student, take, unit, class: group } = await speakingClass();
    const spoken = make.attempt({ id: take.assignmentId }, "speaking", unit.sentences[1], "tea");
    await call(student, "POST", "/attempts", { attempts: [spoken] });
    await unenrol(db, { classId: group.id, studentId: student.id }, new Date(secondsLater(10)));
    server.setTime(secondsLater(60));
    const statuses = [];
    for (const fields of [
      {},
      { recordedAt: secondsLater(20) },
      { recordedAt: secondsLater(5) },
      { sentenceId: unit.sentences[1].id },
    ]) {
      statuses.push((await submit(fields)).status);
    }
    expect(statuses).toEqual([403, 403, 200, 200]);
  });
});

describe("review", () => {
  test("a comment is new until seen, and again when it changes", async () => {
    const { submit, student, students, teacher } = await speakingClass();
    const { id } = (await submit()).body;
    const see = (user) => call(user, "POST", "/recordings/seen", { ids: [id] });
    expect(await countsOf(teacher)).toEqual({ submitted: 1, newCommentIds: [] });

    await review(teacher, id, " Nice and clear. ");
    await see(students[1]);
    const { body: listed } = await call(student, "GET", "/recordings?status=reviewed");
    expect(listed).toMatchObject([{ id, comment: "Nice and clear.", reviewedAt: NOW }]);
    expect(await countsOf(student)).toEqual({ submitted: 0, newCommentIds: [id] });
    expect(await idsSeenBy(teacher, "?status=submitted")).toEqual([]);

    await see(student);
    await review(teacher, id, "Nice and clear.");
    expect((await countsOf(student)).newCommentIds).toEqual([]);
    await review(teacher, id, "Say it more slowly.");
    expect((await countsOf(student)).newCommentIds).toEqual([id]);
  });

  test("a stale screen can neither erase nor overwrite a comment", async () => {
    const { submit, teacher } = await speakingClass();
    const { id } = (await submit()).body;
    async function send(change) {
      const body = { status: "reviewed", ...change };
      const reply = await call(teacher, "PATCH", `/recordings/${id}`, body);
      return reply.body.code ?? reply.body.comment;
    }
    expect(await send({ comment: "Good", replaces: null })).toBe("Good");
    for (const stale of [{ comment: null }, { comment: "" }, { comment: " ", replaces: null }]) {
      expect(await send(stale)).toBe("Good");
    }
    expect(await send({ comment: "Slower", replaces: null })).toBe("comment_changed");
    expect(await send({ comment: "Very good", replaces: "Good" })).toBe("Very good");
    expect(await send({ comment: "", replaces: "Very good" })).toBeNull();
  });

  test("a teacher's own recent comments come commonest first", async () => {
    const { submit, teacher, academy } = await speakingClass();
    for (const comment of ["Good", "Good", null, "Slower"]) {
      await review(teacher, (await submit()).body.id, comment);
    }
    const recentOf = async (user) => (await call(user, "GET", "/recordings/recent-comments")).body;
    expect(await recentOf(teacher)).toEqual(["Good", "Slower"]);
    expect(await recentOf(await make.teacher(academy))).toEqual([]);
  });

  test("a review with no comment flags nothing", async () => {
    const { submit, student, teacher } = await speakingClass();
    const { body } = await review(teacher, (await submit()).body.id, " ");
    expect(body).toMatchObject({ status: "reviewed", comment: null });
    expect((await countsOf(student)).newCommentIds).toEqual([]);
  });

  test("pages run newest first across classes, equal times and a cursor since reviewed", async () => {
    const { submit, teacher, student, unit } = await speakingClass();
    const otherClass = await make.class(teacher, [student]);
    const other = await make.assignment(teacher, otherClass, unit, { activityTypes: ["speaking"] });
    for (const [id, second] of Object.entries({ old: 0, "tie-1": 1, "tie-2": 1, new: 2 })) {
      server.setTime(secondsLater(second));
      await submit(id === "tie-2" ? { id, assignmentId: other.id } : { id });
    }
    expect(await idsSeenBy(teacher, "?status=submitted&limit=2")).toEqual(["new", "tie-2"]);
    expect(await idsSeenBy(teacher, `?classId=${otherClass.id}`)).toEqual(["tie-2"]);
    await review(teacher, "tie-2");
    expect(await idsSeenBy(teacher, "?status=submitted&before=tie-2")).toEqual(["tie-1", "old"]);
    const oldest = "?status=submitted&order=oldest&limit=2";
    expect(await idsSeenBy(teacher, oldest)).toEqual(["old", "tie-1"]);
    expect(await idsSeenBy(teacher, `${oldest}&before=tie-1`)).toEqual(["new"]);
  });
});
