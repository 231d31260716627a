import { randomUUID } from "node:crypto";
import { addCorrection } from "../../../../src/corrections/corrections";
import { about, plain, type AccessRows, type Example } from "../access-rows";

const judgement: Example = ({ assignment, sentence }) => ({
  params: { id: assignment.id },
  body: { activityType: "dictation", itemId: sentence.id, answer: "It rains" },
});

const judged =
  (kind: "accepted" | "kept", namedBy: "id" | "words" = "id"): Example =>
  async ({ server, people, assignment, sentence }, caller) => {
    // A colleague may remove anyone's accepted answer. Here it is their own, since the table
    // also checks that they leave the owner's class alone.
    const isColleague = kind === "accepted" && caller === people.otherTeacher;
    const by = isColleague ? people.otherTeacher : people.teacher;
    const { id: assignmentId } = isColleague
      ? await server.context.db
          .selectFrom("assignments")
          .select("id")
          .where("createdBy", "=", by.id)
          .executeTakeFirstOrThrow()
      : assignment;
    const answer = {
      activityType: "dictation",
      itemId: sentence.id,
      answer: randomUUID(),
    } as const;
    const params = await addCorrection(server.context, by, { ...answer, kind, assignmentId });
    return namedBy === "id" ? { params } : { body: answer };
  };

const assignedWord: Example = async ({ server, people, unit, word, class: group }) => {
  await server.make.assignment(people.teacher, group, unit, {
    id: `words-${unit.id}`,
    activityTypes: ["vocab"],
  });
  return { params: { id: word.id }, body: { translation: "비, 빗물" } };
};

// prettier-ignore
export const rows: AccessRows = {
  //                                          anon owner mate teach other for.S for.T off
  "POST /assignments/:id/accepted-answers":  [[401, 403, 403, 200, 403, 403, 403, 401], judgement],
  "GET /accepted-answers":                   [[401, 403, 403, 200, 200, 403, 200, 401], plain],
  "DELETE /accepted-answers/:id":            [[401, 403, 403, 200, 200, 403, 403, 401], judged("accepted")],
  "POST /accepted-answers/remove":           [[401, 403, 403, 204, 204, 403, 403, 401], judged("accepted", "words")],
  "GET /flagged-answers":                    [[401, 403, 403, 200, 200, 403, 200, 401], plain],
  "POST /assignments/:id/kept-answers":      [[401, 403, 403, 200, 403, 403, 403, 401], judgement],
  "DELETE /kept-answers/:id":                [[401, 403, 403, 200, 403, 403, 403, 401], judged("kept")],
  "GET /assignments/:id/items":              [[401, 403, 403, 200, 403, 403, 403, 401], about("assignment")],
  "PATCH /sentences/:id":                    [[401, 403, 403, 200, 200, 403, 403, 401], about("sentence", { translation: "비가 내려요." })],
  "PATCH /words/:id":                        [[401, 403, 403, 200, 403, 403, 403, 401], assignedWord],
};
