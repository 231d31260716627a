import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { asyncStorage } from "@/testing/doubles/async-storage";
import { keychain } from "@/testing/doubles/secure-store";
import { renderApp, submitSignIn } from "@/testing/render-app";
import { Reply, server } from "@/testing/stand-in-server";
import { PASSWORD, student, teacher } from "@/testing/users";

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const expectTabs = (names) => {
  expect(screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)).toEqual(names);
};

test("a student signs in, with tokens in the keychain alone and no password kept", async () => {
  await renderApp(student);
  expectTabs(["Today", "Recordings", "Settings"]);
  const secure = [...keychain.values.values()].join();
  expect(secure).toContain("refresh-");
  expect(secure).not.toContain(PASSWORD);
  expect([...asyncStorage.values.values()].join()).not.toMatch(/refresh-|access-/);
});

test("a teacher gets the teacher's tabs", async () => {
  await renderApp(teacher);
  expectTabs(["Classes", "Review", "Assign", "Settings"]);
});

test("NetInfo is told to contact nobody", () => {
  const [options] = NetInfo.configure.mock.calls[0];
  expect(options.reachabilityShouldRun()).toBe(false);
  expect(options.reachabilityUrl).toBe("http://localhost:4000/health");
});

test.each([
  [401, "ID or password is incorrect"],
  [403, "Account inactive, contact your academy"],
])("a sign-in refused with %i says why", async (status, message) => {
  server.failWith(status);
  await renderApp();
  await submitSignIn(student.loginId);
  await screen.findByText(message);
  expect(screen.queryByRole("tab")).toBeNull();
});

test("a throttled sign-in says how long to wait", async () => {
  server.route("POST /auth/login", () => new Reply(429, undefined, { "retry-after": "250" }));
  await renderApp();
  await submitSignIn(student.loginId);
  expect(await screen.findByText(/Wait 5 minutes/)).toBeOnTheScreen();
});

test.each(["timeout", "offline"])("after %s, Retry signs in with what was typed", async (kind) => {
  server.failWith(kind);
  await renderApp();
  await submitSignIn(student.loginId);
  await screen.findByRole("button", { name: "Retry" });
  server.recover();
  press("button", "Retry");
  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

test("an empty form is not sent", async () => {
  await renderApp();
  await submitSignIn("  ", "");
  await screen.findByText("Enter your ID");
  screen.getByText("Enter your password");
  expect(server.count("POST /auth/login")).toBe(0);
});

test("the app reopens signed in with no network", async () => {
  await renderApp(student);
  screen.unmount();
  server.failWith("offline");
  await renderApp();
  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

test("an expired sign-in returns to the form and says so", async () => {
  await renderApp(student);
  server.expireSignIns();
  act(() => server.dropSockets());
  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test("Settings shows the account, takes a deletion request and signs out", async () => {
  await renderApp(student);
  press("tab", "Settings");
  await screen.findByText(student.academyName);
  screen.getByText(student.loginId);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();

  press("button", "Request account deletion");
  expect(server.count("POST /account/deletion-request")).toBe(0);
  fireEvent.press(await screen.findByRole("button", { name: "Request deletion" }));
  await screen.findByText("Deletion requested");

  press("button", "Sign out");
  await screen.findByText("No ID? Ask your academy");
  await waitFor(() => expect(server.count("POST /auth/logout")).toBe(1));
  expect(keychain.values.size).toBe(0);
});
