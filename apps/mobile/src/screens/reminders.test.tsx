import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { saveAnswer } from "@/stores/homework-store";
import { phoneNotifications } from "@/testing/doubles/expo-notifications";
import { renderApp } from "@/testing/render-app";
import { sampleHomework, sentences, serveHomework } from "@/testing/sample-homework";
import { currentSession } from "@/testing/sessions";
import { student } from "@/testing/users";

const reminders = () =>
  phoneNotifications.scheduled.map(({ content }) => `${content.title}: ${content.body}`);
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test("reminders are off until a time is picked, follow unfinished work, and end with sign-out", async () => {
  serveHomework(sampleHomework("late", -2), sampleHomework("a", 4), sampleHomework("b", 8));
  await renderApp(student);
  await screen.findByText("Next homework");
  expect(reminders()).toEqual([]);

  phoneNotifications.allowed = false;
  await press("tab", "Settings");
  await press("button", /Homework reminder/);
  await press("radio", "19:30");
  await screen.findByText("Notifications are off for this app.");
  expect(reminders()).toEqual([]);

  phoneNotifications.allowed = true;
  await press("button", "Open settings");
  await press("radio", "19:30");
  const both = (title) => [`Homework due tomorrow: ${title}`, `Homework due today: ${title}`];
  await waitFor(() => expect(reminders()).toEqual([...both("Unit a"), ...both("Unit b")]));
  expect(new Date(phoneNotifications.scheduled[0].trigger.date).toTimeString()).toMatch(/^19:30/);

  phoneNotifications.tray = [phoneNotifications.scheduled[0]];
  const activity = { assignmentId: "a", activityType: "dictation" };
  for (const item of sentences)
    await act(() => saveAnswer(currentSession(), activity, item, { answer: "no" }));
  await waitFor(() => expect(reminders()).toEqual(both("Unit b")));
  expect(phoneNotifications.tray).toEqual([]);

  await press("button", "Sign out");
  await screen.findByLabelText("ID");
  expect(reminders()).toEqual([]);
});
