import { about, type AccessRows } from "../access-rows";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /sentences/:id/audio":        [[401, 200, 200, 200, 200, 403, 403, 401], about("sentence")],
  "GET /words/:id/audio":            [[401, 200, 200, 200, 200, 403, 403, 401], about("word")],
};
