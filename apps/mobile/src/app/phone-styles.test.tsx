import { act, fireEvent, screen } from "@testing-library/react-native";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { palettes } from "@/constants/theme";
import { chooseTheme } from "@/stores/theme-store";
import { renderApp } from "@/testing/render-app";
import { student } from "@/testing/users";

// A browser reads the classes as CSS. Phones go through NativeWind's compiler and runtime, as here.
test("classes resolve to the theme's values on a phone, and follow a change of theme", async () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "-i", "src/global.css"],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: "pipe",
    },
  );
  setupAllComponents();
  registerCSS(css.toString(), { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  await renderApp(student);
  fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
  const title = await screen.findByRole("heading", { name: "Settings" });
  expect(title).toHaveStyle({ fontSize: 30, fontWeight: "700", color: palettes.light.foreground });
  expect(screen.getByRole("button", { name: "Sign out" })).toHaveStyle({ minHeight: 52 });

  await act(async () => chooseTheme("dark"));
  expect(title).toHaveStyle({ color: palettes.dark.foreground });
});
