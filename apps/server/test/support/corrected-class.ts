import {
  ACTIVITY_TYPES,
  type ActivityType,
  type Assignment,
  type StudentProgress,
} from "@english-homework/core";
import type { Database } from "../../src/db/database";
import type { TestUser } from "./builders";
import { requestOk } from "./http";
import type { TestServer } from "./test-server";

type HasId = { id: string };
type Server = Pick<TestServer, "make" | "url"> & { context: { db: Database } };

/** A class with every activity on two sentences, and short ways to answer and to correct them. */
export async function correctedClass(
  server: Server,
  { students = 3, tea: teaText = "I [like] green [tea]." } = {},
) {
  const school = await server.make.school({
    students,
    unit: {
      sentences: [
        [teaText, "나는 녹차를 좋아해요."],
        ["We walk to [school].", "우리는 학교에 걸어가요."],
      ],
    },
  });

  function on(assignment: Assignment, teacher: TestUser) {
    const { url } = server;
    const address = `${url}/assignments/${assignment.id}`;
    async function row(student: TestUser, type: ActivityType): Promise<StudentProgress> {
      const { activities } = await requestOk(student, "GET", address);
      return activities.find(({ activityType }: StudentProgress) => activityType === type);
    }
    return {
      assignment,
      row,
      result: async (student: TestUser, type: ActivityType, item: HasId) =>
        (await row(student, type)).results.find(({ itemId }) => itemId === item.id),
      answer: (student: TestUser, type: ActivityType, ...answers: [HasId, string][]) =>
        requestOk(student, "POST", `${url}/attempts`, {
          attempts: answers.map(([item, text]) =>
            server.make.attempt(assignment, type, item, text),
          ),
        }),
      accept: (activityType: ActivityType, item: HasId, answer: string) =>
        requestOk(teacher, "POST", `${address}/accepted-answers`, {
          activityType,
          itemId: item.id,
          answer,
        }),
    };
  }

  const assignment = await school.assign({ activityTypes: [...ACTIVITY_TYPES] });
  const [tea, walk] = school.unit.sentences;

  /** The assignment's attempts and progress, but for revisions, which only ever rise. */
  async function stored() {
    const { db } = server.context;
    const [attempts, progress] = await Promise.all([
      db
        .selectFrom("attempts")
        .selectAll()
        .where("assignmentId", "=", assignment.id)
        .orderBy("seq")
        .execute(),
      db
        .selectFrom("progress")
        .selectAll()
        .where("assignmentId", "=", assignment.id)
        .orderBy("studentId")
        .orderBy("activityType")
        .execute(),
    ]);
    return [...attempts, ...progress.map(({ revision, ...row }) => row)];
  }

  /** The same without ids and times, so that two classes can be compared. */
  async function marks() {
    const places = new Map(school.students.map(({ id }, place) => [id, place]));
    return (await stored())
      .map((row) => JSON.stringify({ ...row, seq: 0, studentId: places.get(row.studentId) }))
      .map((text) => text.replace(/[\da-f-]{36}|[\dT:.-]{23}Z/g, ""))
      .sort();
  }

  return { ...school, ...on(assignment, school.teacher), on, tea, walk, stored, marks };
}
