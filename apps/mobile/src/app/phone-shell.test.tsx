import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Screen } from "@/components/ui/screen";
import { renderApp } from "@/testing/render-app";
import { sampleHomework, serveHomework } from "@/testing/sample-homework";
import { student } from "@/testing/users";
import config from "../../app.config";

/** As on Android, the newest listener is asked first. Gives false if the app would close. */
function backButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}

test("the back button closes a sheet, then each screen, and only then the app", async () => {
  const pressBack = backButton();
  serveHomework(sampleHomework("one", 0, ["composition"]));
  await renderApp(student);
  fireEvent.press(await screen.findByLabelText(/^(Continue|Start)/));
  await screen.findByText("비가 와요.");

  expect(await pressBack()).toBe(true);
  await screen.findByTestId("activity-composition");
  expect(await pressBack()).toBe(true);
  fireEvent.press(await screen.findByTestId("sync-pill"));
  await screen.findByLabelText("Close");

  expect(await pressBack()).toBe(true);
  await waitFor(() => expect(screen.queryByLabelText("Close")).toBeNull());
  expect(await pressBack()).toBe(false);
});

test.each([
  ["a stacked screen", undefined, 34, 34],
  ["a tab, whose bar covers the home bar", 94, 0, 94],
])("%s keeps clear of the notch, and its footer meets the keyboard", (_, tabBar, bottom, lift) => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, left: 47, right: 21, bottom: 34 }}>
      <BottomTabBarHeightContext value={tabBar}>
        <Screen footer={<></>} />
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );
  expect(screen.root).toHaveStyle({
    paddingTop: 59,
    paddingLeft: 47,
    paddingRight: 21,
    paddingBottom: bottom,
  });
  expect(screen.root.findAll(({ props }) => props.offset?.opened === lift)).not.toEqual([]);
});

test("an answer field asks for a keyboard that gives no help, and keeps it on Enter", async () => {
  serveHomework(sampleHomework("one", 0, ["composition"]));
  await renderApp(student);
  fireEvent.press(await screen.findByLabelText(/^(Continue|Start)/));
  const field = await screen.findByPlaceholderText("Type in English");
  expect(field.props).toMatchObject({
    keyboardType: Platform.OS === "ios" ? "ascii-capable" : "visible-password",
    autoCapitalize: "none",
    autoCorrect: false,
    spellCheck: false,
    submitBehavior: "submit",
  });
  fireEvent.changeText(field, "it's raining");
  fireEvent(field, "submitEditing");
  await screen.findByTestId("model-answer");
});

test("an Android build lifts AsyncStorage's limit of 6 MB", async () => {
  const { modResults } = await config.mods.android.gradleProperties({
    modResults: [],
    modRequest: {},
  });
  expect(modResults).toEqual([
    { type: "property", key: "AsyncStorage_db_size_in_MB", value: "200" },
  ]);
});
