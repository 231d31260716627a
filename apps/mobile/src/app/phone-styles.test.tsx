import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { execFileSync } from "node:child_process";
import { Platform, StyleSheet } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { ProgressRing } from "@/components/ui/progress-ring";
import { palettes } from "@/constants/theme";
import { chooseTheme } from "@/stores/theme-store";
import { renderApp } from "@/testing/render-app";
import { student } from "@/testing/users";

// A browser reads the classes as CSS. Phones go through NativeWind's compiler and runtime, as here.
const OPTIONS = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
let css;

beforeAll(() => {
  css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "-i", "src/global.css"],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: "pipe",
    },
  ).toString();
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, OPTIONS);
});

test("no class in use is one that phones drop", () => {
  // Tailwind also takes these words, in comments and code, for classes.
  const PROSE = ["static", "fixed", "filter"];
  const dropped = Object.entries(cssToReactNativeRuntime(css, OPTIONS).rules)
    .filter(([, { warnings = [] }]) => warnings.some(({ property }) => !property.startsWith("-")))
    .map(([name]) => name);
  expect(dropped.filter((name) => !PROSE.includes(name))).toEqual([]);
});

test("a ring starts at the top", () => {
  render(<ProgressRing percent={40} label="Done" />);
  const [drawing] = screen.toJSON().children;
  expect(StyleSheet.flatten(drawing.props.style).transform).toContainEqual({ rotate: "-90deg" });
});

test("classes resolve to the theme's values on a phone, and follow a change of theme", async () => {
  await renderApp(student);
  fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
  const title = await screen.findByRole("heading", { name: "Settings" });
  expect(title).toHaveStyle({ fontSize: 30, fontWeight: "700", color: palettes.light.foreground });
  expect(screen.getByRole("button", { name: "Sign out" })).toHaveStyle({ minHeight: 52 });

  await act(async () => chooseTheme("dark"));
  expect(title).toHaveStyle({ color: palettes.dark.foreground });
});
