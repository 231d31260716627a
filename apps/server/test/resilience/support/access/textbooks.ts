import { plain, type AccessRows } from "../access-rows";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /textbooks":                  [[401, 403, 403, 200, 200, 403, 200, 401], plain],
};
