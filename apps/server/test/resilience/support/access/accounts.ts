import { startSession } from "../../../../src/accounts/sessions";
import { plain, type AccessRows, type Example } from "../access-rows";

const credentials: Example = (_, caller) => ({
  body: { loginId: caller?.loginId ?? "nobody", password: caller?.password ?? "guess" },
});
const newSession: Example = async ({ server }, caller) => ({
  body: {
    refreshToken: caller ? (await startSession(server.context, caller)).refreshToken : "none",
  },
});

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "POST /auth/login":                [[401, 200, 200, 200, 200, 200, 200, 403], credentials],
  "POST /auth/refresh":              [[401, 200, 200, 200, 200, 200, 200, 403], newSession],
  "POST /auth/logout":               [[204, 204, 204, 204, 204, 204, 204, 204], newSession],
  "GET /me":                         [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "POST /account/deletion-request":  [[401, 200, 200, 200, 200, 200, 200, 401], plain],
};
