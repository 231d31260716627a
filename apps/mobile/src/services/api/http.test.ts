import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { isOnline, noteServerAnswered, probeServer } from "@/services/connectivity";
import { Reply, server } from "@/testing/stand-in-server";
import { send } from "./http";

afterEach(() => jest.useRealTimers());

// Android flags only a socket's timeout as one, and OkHttp ends a slow call with another exception.
test.each([
  [14_000, undefined, "offline"],
  [15_000, undefined, "timeout"],
  [15_000, 60_000, "offline"],
  [60_000, 60_000, "timeout"],
])("a network error after %i ms, with a limit of %s, means %s", async (after, timeout, kind) => {
  jest.useFakeTimers();
  noteServerAnswered();
  server.route("POST /auth/login", () => {
    jest.advanceTimersByTime(after);
    throw new AxiosError("Network Error", "ERR_NETWORK");
  });
  await expect(send({ method: "POST", url: "/auth/login", timeout })).rejects.toMatchObject({
    kind,
  });
});

test("an upload that breaks means offline only if the server answers nothing else", async () => {
  noteServerAnswered();
  const upload = () => expect(send({ method: "POST", url: "/recordings" })).rejects.toThrow();
  server.failWith("offline", "POST /recordings");
  await upload();
  expect(isOnline()).toBe(true);

  server.failWith("offline");
  await upload();
  await waitFor(() => expect(isOnline()).toBe(false));
});

test("a Wi-Fi login page is not the server answering", async () => {
  noteServerAnswered();
  server.route("GET /health", () => new Reply(200, "<html>", { "content-type": "text/html" }));
  await probeServer();
  expect(isOnline()).toBe(false);
});
