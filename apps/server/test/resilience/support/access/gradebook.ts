import { about, type AccessRows, type Example } from "../access-rows";

const ownersWork: Example = ({ assignment, people }) => ({
  params: { id: assignment.id, studentId: people.owner.id },
});
const WORK = "GET /assignments/:id/students/:studentId";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /classes/:id/gradebook":      [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  [WORK]:                            [[401, 403, 403, 200, 403, 403, 403, 401], ownersWork],
};
