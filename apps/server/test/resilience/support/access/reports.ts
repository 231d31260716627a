import { about, type AccessRows, type Example } from "../access-rows";

const ownersReport: Example = ({ people }) => ({ params: { id: people.owner.id } });
const commentOnOwner: Example = (cast) => ({
  params: { id: cast.class.id, studentId: cast.people.owner.id },
  body: { from: "2027-03-01", to: "2027-03-31", comment: "A private comment" },
});
const PARENT_COMMENT = "PUT /classes/:id/parent-reports/:studentId";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /students/:id/report":        [[401, 403, 403, 200, 403, 403, 403, 401], ownersReport],
  "GET /students/:id/speaking":      [[401, 403, 403, 200, 403, 403, 403, 401], ownersReport],
  "GET /classes/:id/parent-reports": [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  [PARENT_COMMENT]:                  [[401, 403, 403, 204, 403, 403, 403, 401], commentOnOwner],
};
