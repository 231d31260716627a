import { startSession } from "../../../../src/accounts/sessions";
import { TEST_PASSWORD } from "../../../support/builders";
import { plain, type AccessRows, type Example } from "../access-rows";

export const credentials: Example = (_, caller) => ({
  body: { loginId: caller?.loginId ?? "nobody", password: caller?.password ?? "guess" },
});
const newSession: Example = async ({ server }, caller) => ({
  body: {
    refreshToken: caller ? (await startSession(server.context, caller)).refreshToken : "none",
  },
});
export const samePassword: Example = () => ({
  body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
});

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "POST /auth/login":                [[401, 200, 200, 200, 200, 200, 200, 403], credentials],
  "POST /auth/refresh":              [[401, 200, 200, 200, 200, 200, 200, 403], newSession],
  "POST /auth/logout":               [[204, 204, 204, 204, 204, 204, 204, 204], newSession],
  "GET /me":                         [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "POST /account/password":          [[401, 403, 403, 204, 204, 403, 204, 401], samePassword],
  "POST /account/deletion-request":  [[401, 200, 200, 200, 200, 200, 200, 401], plain],
};
