import type { ActivityType } from "@english-homework/core";
import type { School, TestUser } from "./builders";
import type { TestServer } from "./test-server";

/** What a school's teacher and students do with homework, through the API. */
export function homeworkSteps({ call, make }: TestServer, school: School) {
  const read = async (as: TestUser, path: string) => (await call(as, "GET", path)).body;
  /** An answer for each sentence, made now: the right ones unless `text` is given. */
  const answers = (on: { id: string }, type: ActivityType = "dictation", text?: string) =>
    school.unit.sentences.map((one) => make.attempt(on, type, one, text ?? one.english));
  const send = async (attempts: object[], student = school.student) =>
    (await call(student, "POST", "/attempts", { attempts })).body;
  const ofClass = (path: string) => read(school.teacher, `/classes/${school.class.id}/${path}`);
  return {
    answers,
    send,
    ofClass,
    today: (student = school.student, query = "") => read(student, `/assignments${query}`),
    liveClass: async () => (await read(school.teacher, "/classes"))[0],
    report: () => read(school.teacher, `/students/${school.student.id}/report`),
    async gradebookRow(student = school.student) {
      const { students } = await ofClass("gradebook");
      return students.find(({ id }: TestUser) => id === student.id);
    },
  };
}
