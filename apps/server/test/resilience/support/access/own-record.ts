import { plain, type AccessRows } from "../access-rows";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /me/past-homework":           [[401, 200, 200, 403, 403, 200, 403, 401], plain],
  "GET /me/mistakes":                [[401, 200, 200, 403, 403, 200, 403, 401], plain],
  "GET /me/streak":                  [[401, 200, 200, 403, 403, 200, 403, 401], plain],
};
