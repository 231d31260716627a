import { expect, test } from "vitest";
import { requestOf } from "./api";

test("an id stays one segment of the path, whatever it holds", () => {
  const input = { params: { id: "a/../b?c" }, query: { scope: "today" } };
  expect(requestOf("GET /classes/:id/missed", input)).toEqual({
    method: "GET",
    url: "/classes/a%2F..%2Fb%3Fc/missed",
    params: { scope: "today" },
  });
});

test("a form carries its files as they are, its other fields as text, and nothing left out", () => {
  const form = { id: undefined, durationMs: 1200, audio: new Blob(["sound"]) };
  const { data } = requestOf("POST /recordings", { form });
  expect([...data.keys()]).toEqual(["durationMs", "audio"]);
  expect([data.get("durationMs"), data.get("audio").size]).toEqual(["1200", 5]);
});
