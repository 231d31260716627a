import { writeFile } from "node:fs/promises";
import { commandLineAdmin, logOf } from "../apps/server/src/admin/admin-log";
import { goTo } from "./support/console-steps";
import { expect, signIn, test } from "./support/fixtures";

test("the log names an imported textbook, and still words an entry with no title", async ({
  server,
  school: { academy },
  admin,
  openApp,
}) => {
  const log = logOf(server.context.db, commandLineAdmin(academy.id), new Date());
  await log("textbook_imported", { newUnits: 3, words: 20, sentences: 12 });
  const rows = "textbook,unit,type,english,translation\nLet's Go 2,One,word,cat,고양이";
  const file = test.info().outputPath("book.csv");
  await writeFile(file, rows);
  await admin("import-textbook", file, "--academy", academy.id);

  const page = await openApp(undefined, { viewport: { width: 1280, height: 800 }, path: "/admin" });
  await signIn(page, await server.make.admin(academy));
  await goTo(page, "Log");
  await expect(page.getByText(/^Imported/)).toHaveText([
    "Imported the textbook Let's Go 2. New units: 1, words: 1, sentences: 0",
    "Imported a textbook. New units: 3, words: 20, sentences: 12",
  ]);
});
