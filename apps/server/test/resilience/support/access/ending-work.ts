import type { AccessRows, Example } from "../access-rows";

/** Each gets an assignment of its own, so that the other routes' examples stay as they are. */
const onNewWork =
  (part?: "body" | "querystring", fields = {}): Example =>
  async ({ server, people, unit, ...cast }) => {
    const { id } = await server.make.assignment(people.teacher, cast.class, unit);
    return { params: { id }, ...(part && { [part]: { studentId: people.owner.id, ...fields } }) };
  };
const laterDate = onNewWork("body", { dueDate: "2027-03-20" });

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "POST /assignments/:id/restore":   [[401, 403, 403, 200, 403, 403, 403, 401], onNewWork()],
  "POST /assignments/:id/close":     [[401, 403, 403, 200, 403, 403, 403, 401], onNewWork()],
  "DELETE /assignments/:id/close":   [[401, 403, 403, 200, 403, 403, 403, 401], onNewWork()],
  "POST /assignments/:id/excuse":    [[401, 403, 403, 200, 403, 403, 403, 401], onNewWork("body")],
  "DELETE /assignments/:id/excuse":  [[401, 403, 403, 200, 403, 403, 403, 401], onNewWork("querystring")],
  "POST /assignments/:id/extend":    [[401, 403, 403, 200, 403, 403, 403, 401], laterDate],
  "DELETE /assignments/:id/extend":  [[401, 403, 403, 200, 403, 403, 403, 401], onNewWork("querystring")],
};
