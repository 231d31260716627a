import { plain, type AccessRows, type Example } from "../access-rows";

const webFile: Example = () => ({ params: { "*": "index.html" } });

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /":                           [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /app":                        [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /app/*":                      [[200, 200, 200, 200, 200, 200, 200, 200], webFile],
  "GET /*":                          [[200, 200, 200, 200, 200, 200, 200, 200], webFile],
  "GET /health":                     [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /openapi.json":               [[200, 200, 200, 200, 200, 200, 200, 200], plain],
};
