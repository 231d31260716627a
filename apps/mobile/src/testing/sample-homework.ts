import {
  academyDay,
  addDays,
  applyAnswer,
  scoreAnswer,
  untouchedProgress,
  type ActivityType,
  type Attempt,
  type HomeworkDetail,
} from "@english-homework/core";
import { Reply, server } from "./stand-in-server";
import { student } from "./users";

const word = (id: string, term: string, meaning: string) => ({
  id,
  unitId: "unit",
  term,
  meaning,
  audioPath: `/words/${id}/audio`,
});

const sentence = (
  id: string,
  english: string,
  translation: string,
  blankWordIndexes: number[],
) => ({
  id,
  unitId: "unit",
  english,
  translation,
  blankWordIndexes,
  audioPath: `/sentences/${id}/audio`,
});

const words = [word("rain", "rain", "비"), word("tea", "tea", "차"), word("bus", "bus", "버스")];
export const sentences = [
  sentence("raining", "It's raining.", "비가 와요.", [1]),
  sentence("green-tea", "I like green tea.", "나는 녹차를 좋아해요.", [1, 3]),
  sentence("yes", "Yes, I do.", "네, 그래요.", [0]),
];

/** Untouched homework of the sample student, due so many days from today. */
export function sampleHomework(
  id: string,
  dueInDays = 0,
  activityTypes: ActivityType[] = ["dictation"],
): HomeworkDetail {
  const assignment = { id, createdAt: "2020-01-01T00:00:00.000Z" };
  return {
    ...assignment,
    classId: "class",
    className: "Maple",
    unitId: "unit",
    title: `Unit ${id}`,
    textbookTitle: "Everyday English",
    createdBy: "teacher",
    planId: null,
    closed: false,
    excused: false,
    dueDate: addDays(academyDay(Date.now(), student.timeZone), dueInDays),
    activityTypes,
    activities: activityTypes.map((activityType) =>
      untouchedProgress(assignment, student.id, { activityType, itemsTotal: 3 }),
    ),
    overdue: dueInDays < 0,
    itemsDone: 0,
    itemsTotal: 3 * activityTypes.length,
    latestScore: null,
    words,
    sentences,
  };
}

/** Has the stand-in give the sample student this homework, and take attempts as the server does. */
export function serveHomework(...list: HomeworkDetail[]) {
  const received = new Map<string, Attempt & { from: string }>();

  function take(attempt: Attempt, from: string) {
    const homework = list.find(({ id }) => id === attempt.assignmentId)!;
    const item = sentences.find(({ id }) => id === attempt.itemId) ?? sentences[0]!;
    const answer = { ...attempt, ...scoreAnswer(item, attempt) };
    homework.activities = homework.activities.map((row) =>
      row.activityType === attempt.activityType
        ? applyAnswer(row, answer, { ...homework, ...student })
        : row,
    );
    const status = received.has(attempt.id) ? "duplicate" : "accepted";
    received.set(attempt.id, { ...attempt, from });
    return { id: attempt.id, status };
  }

  const clip = () =>
    new Reply(200, new Uint8Array([1, 2, 3]).buffer, { "content-type": "audio/wav" });
  server.route("GET /assignments", ({ user }) => (user.id === student.id ? list : []));
  server.route(
    "GET /assignments/:id",
    ({ params }) => list.find(({ id }) => id === params.id) ?? new Reply(404),
  );
  server.route("GET /words/:id/audio", clip);
  server.route("GET /sentences/:id/audio", clip);
  server.route("POST /attempts", ({ user, body }) => ({
    results: body.attempts.map((attempt: Attempt) => take(attempt, user.id)),
    progress: list.flatMap(({ activities }) => activities),
  }));
  return { list, received: () => [...received.values()] };
}
