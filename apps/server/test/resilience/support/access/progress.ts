import { randomUUID } from "node:crypto";
import { progressId } from "@english-homework/core";
import { type AccessRows, type Example } from "../access-rows";

const newAttempt: Example = ({ attempt }) => ({
  body: { attempts: [{ ...attempt, id: randomUUID(), answer: "Another try" }] },
});
const ownersProgress: Example = ({ assignment, people }) => ({
  params: { id: progressId(assignment.id, people.owner.id, "dictation") },
});

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "POST /attempts":                  [[401, 200, 200, 403, 403, 200, 403, 401], newAttempt],
  "PUT /progress/:id":               [[401, 200, 403, 403, 403, 403, 403, 401], ownersProgress],
};
