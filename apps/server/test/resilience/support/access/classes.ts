import { about, plain, type AccessRows } from "../access-rows";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /classes":                    [[401, 403, 403, 200, 200, 403, 200, 401], plain],
  "GET /classes/:id/assignments":    [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /classes/:id/progress":       [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /classes/:id/missed":         [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /classes/:id/activity":       [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
};
