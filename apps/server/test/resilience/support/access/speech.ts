import { plain, type AccessRows, type Example } from "../access-rows";

const reading: Example = ({ sentence, audio }) => ({ body: { sentenceId: sentence.id, audio } });

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "POST /speech/score":              [[401, 200, 200, 200, 200, 403, 403, 401], reading],
  "POST /speech/prepare":            [[401, 204, 204, 403, 403, 204, 403, 401], plain],
};
