import { act, fireEvent, screen } from "@testing-library/react-native";
import { serverAddress } from "@/services/server-address";
import { tokenStorage } from "@/services/session/token-storage";
import { readSignIn } from "@/services/session/saved-sign-in";
import { openUserStorage } from "@/services/storage/user-storage";
import { renderApp, submitSignIn } from "@/testing/render-app";
import { server } from "@/testing/stand-in-server";
import { student } from "@/testing/users";
import { secureOriginOf } from "@/utils/academy-address";

test.each([
  [" Homework.Example.com ", "https://homework.example.com"],
  ["https://homework.example.com:443/app/today", "https://homework.example.com"],
  ["homework.example.com:8443", "https://homework.example.com:8443"],
  ["http://homework.example.com", undefined],
  ["https://academy.example.com@other.example.com", undefined],
  ["homework", undefined],
])("the address %j is %s", (typed, origin) => {
  expect(secureOriginOf(typed)).toBe(origin);
});

test("a build with no address takes one over HTTPS, and keeps each server's data apart", async () => {
  serverAddress.setState({ url: "", isTyped: true });
  server.route("GET /health", () => ({ status: "ok" }));
  await renderApp();
  async function enter(address) {
    fireEvent.changeText(await screen.findByLabelText("Your academy's address"), address);
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Next" })));
  }

  await enter("http://academy.test");
  await screen.findByText(/It must use HTTPS/);
  expect(server.requests).toEqual([]);
  await enter("academy.test");
  await screen.findByText("academy.test");
  await submitSignIn(student.loginId);
  await screen.findByRole("tab", { name: "Settings" });
  await openUserStorage(student.id).set("unsent", "an answer");
  expect(await readSignIn()).toMatchObject({ user: { id: student.id } });

  screen.unmount();
  serverAddress.setState({ url: "https://other.test" });
  expect(await tokenStorage.read()).not.toBeNull();
  expect(await readSignIn()).toBeNull();
  expect(await openUserStorage(student.id).get("unsent")).toBeUndefined();
});
