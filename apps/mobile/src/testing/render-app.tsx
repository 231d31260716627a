import type { Profile } from "@english-homework/core";
import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/app";
// Loaded here, so that compiling them takes none of a test's time.
import "@/app/student-screens";
import "@/app/teacher-screens";
import { noteServerAnswered } from "@/services/connectivity";
import { PASSWORD } from "./users";

configure({ asyncUtilTimeout: 15_000 });
beforeEach(noteServerAnswered);

export async function submitSignIn(loginId: string, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText("ID"), loginId);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}

/** Mounts the whole app and, given a user, signs in through the form. */
export async function renderApp(user?: Profile) {
  render(<App />);
  if (!user) return;
  await submitSignIn(user.loginId);
  await screen.findByRole("tab", { name: "Settings" });
}
