import type { Page } from "@playwright/test";
import { workbook } from "../apps/server/test/support/admin/workbook";
import { joined, silence, wavOf } from "../apps/server/test/support/audio";
import { synthesise } from "../apps/server/test/support/audio/synthesise";
import { decodeAudio } from "../apps/server/src/audio/decode-audio";
import { expectAccessible } from "./support/accessibility";
import { confirm, field, goTo, openLink, press } from "./support/console-steps";
import { expect, signIn, test } from "./support/fixtures";

const DESK = { viewport: { width: 1280, height: 800 }, path: "/admin/imports" };

async function choose(page: Page, button: string, files: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, button);
  const given = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(given);
}

async function pressImport(page: Page) {
  await expect(page.getByRole("button", { name: "Import", exact: true })).toHaveAttribute(
    "aria-busy",
    "false",
  );
  await press(page, "Import");
}

test("a roster's encoding and columns are mended, and a move waits for its tick", async ({
  server,
  openApp,
}) => {
  const page = await openApp(undefined, DESK);
  await signIn(page, await server.make.admin(await server.make.academy()));
  const text = "Code,Kid,Group\n0042,\xb1\xe8\xb9\xce\xbe\xc6,Maple\njun,Jun,Maple";
  await choose(page, "Choose a roster", { "roster.csv": Buffer.from(text, "latin1") });
  await expect(page.getByText("The text isn't in this encoding")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Import a roster" })).toBeFocused();
  await expect(page.getByRole("main").getByRole("status")).toHaveText("1 problem");
  await expect(page.getByRole("button", { name: "Import", exact: true })).toBeDisabled();
  await press(page, "Read it as Korean Excel's CSV");
  await expect(field(page, "Encoding")).toHaveValue("euc-kr");
  await expect(page.getByRole("cell", { name: "김민아" })).toBeVisible();
  for (const [at, label] of ["ID", "Name", "Class"].entries()) {
    await field(page, `Column ${at + 1}`).selectOption({ label });
  }
  await field(page, "Start from").selectOption("2");
  await expect(page.getByText("Role is missing")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Role").selectOption("student");
  await expect(page.getByText("New account: 김민아 (0042) · Student · Maple")).toBeVisible();
  await pressImport(page);
  const password = await page.getByTestId("password").first().innerText();
  const signedIn = await server.call(null, "POST", "/auth/login", { loginId: "0042", password });
  expect(signedIn.status).toBe(200);
  await confirm(page, "Close");
  await expect(page.getByRole("heading", { name: "Imports" })).toBeFocused();

  await choose(page, "Choose a roster", {
    "next.csv": "아이디,학생,반\n0042,김민아,Pine\njun,Jun,Pine",
  });
  await page.getByRole("checkbox", { name: /Jun \(jun\) moves from Maple to Pine/ }).check();
  await expect(page.getByText("classes: 1, enrolments: 1")).toBeVisible();
  await expectAccessible(page);
  await pressImport(page);
  await expect(page.getByRole("region", { name: "Held back, and not done" })).toContainText(
    "김민아",
  );
  await goTo(page, "People");
  await expect(page.getByRole("link", { name: /Jun/ })).toContainText("Pine");
  await expect(page.getByRole("link", { name: /김민아/ })).toContainText("Maple");
});

test("a word book is imported, heard, edited and given its track and clips", async ({
  server,
  openApp,
}) => {
  test.slow();
  const page = await openApp(undefined, DESK);
  await signIn(page, await server.make.admin(await server.make.academy()));
  const headings = ["단어", "뜻", "예문", "해석"];
  const book = workbook({
    "Day 1": [
      headings,
      ["school", "학교", "We walk to school every day.", "매일 걸어가요."],
      ["tea", "차", "I like green tea.", "녹차가 좋아요."],
    ],
    "Day 2": [headings, ["rain", "비"]],
  });
  await choose(page, "Choose a textbook", { "Words.xlsx": book });
  await expect(page.getByText("New sentence: I like green [tea].")).toBeVisible({
    timeout: 60_000,
  });
  await pressImport(page);
  await expect(page.getByText("Imported.")).toBeVisible({ timeout: 60_000 });
  await goTo(page, "Textbooks");
  await expect(page.getByText(/read by the packaged voice/)).toBeVisible();
  await openLink(page, /Day 1/);

  await press(page, "Edit I like green [tea].");
  await field(page, "English").fill("I like [green] tea.");
  await field(page, "Alternatives").fill("I love\ngreen tea.");
  await field(page, "Pronunciation").fill("그린");
  await page.keyboard.press("Enter");
  await expect(field(page, "Pronunciation")).toHaveAccessibleDescription(/English letters/);
  await field(page, "Pronunciation").fill("");
  await confirm(page, "Save");
  await expect(page.getByText(/Also right: I love green tea/)).toBeVisible();
  await expectAccessible(page);

  const parts = [silence(0.5)];
  for (const line of ["We walk to school every day.", "I like green tea."]) {
    parts.push((await decodeAudio(await synthesise(line), 60)).samples, silence(0.8));
  }
  await choose(page, "Upload its track", { "track.wav": wavOf(joined(parts)) });
  await page.getByRole("button", { name: "Hear Cut 1" }).click({ timeout: 120_000 });
  await expect(page.getByRole("button", { name: "Stop" })).toBeVisible();
  await press(page, "Drop Cut 2");
  await expectAccessible(page);
  await press(page, "Use 1 clip");
  await expect(page.getByText("Own clip")).toHaveCount(1, { timeout: 60_000 });
  await press(page, "Hear We walk to [school] every day.");
  await expect(page.getByRole("button", { name: "Stop" })).toHaveAttribute("aria-busy", "false");

  await choose(page, "Upload clips", { "02 Tea.wav": await synthesise("tea") });
  await press(page, "Use 1 clip");
  await expect(page.getByText("Own clip")).toHaveCount(2, { timeout: 60_000 });
});
