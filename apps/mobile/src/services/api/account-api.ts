import type { Credentials, Profile, Session } from "@english-homework/core";
import type { Api } from "./api";
import { send } from "./http";

export const logIn = async (credentials: Credentials): Promise<Session> =>
  (await send<Session>({ method: "POST", url: "/auth/login", data: credentials })).data;

export const logOut = (refreshToken: string): Promise<unknown> =>
  send({ method: "POST", url: "/auth/logout", data: { refreshToken } });

export const fetchProfile = (api: Api): Promise<Profile> => api.get("/me");

export const postDeletionRequest = (api: Api): Promise<Profile> =>
  api.post("/account/deletion-request");
