import { type AccessRows, type Example } from "../access-rows";

const ownersReport: Example = ({ people }) => ({ params: { id: people.owner.id } });

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /students/:id/report":        [[401, 403, 403, 200, 403, 403, 403, 401], ownersReport],
  "GET /students/:id/speaking":      [[401, 403, 403, 200, 403, 403, 403, 401], ownersReport],
};
