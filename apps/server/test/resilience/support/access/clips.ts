import { about, type AccessRows, type Example } from "../access-rows";

const firstWord: Example = ({ sentence }) => ({ params: { id: sentence.id, index: 0 } });

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /sentences/:id/audio":        [[401, 200, 200, 200, 200, 403, 403, 401], about("sentence")],
  "GET /words/:id/audio":            [[401, 200, 200, 200, 200, 403, 403, 401], about("word")],
  "GET /sentences/:id/words/:index/audio": [[401, 200, 200, 200, 200, 403, 403, 401], firstWord],
};
