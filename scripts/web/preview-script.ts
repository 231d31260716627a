import { build } from "esbuild";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { APP_FOLDER } from "../expo";
import { digest } from "../files";

/** Adds the script that paints Today before the app has started. The page allows none inline. */
export async function addPreviewScript(outDir: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [join(APP_FOLDER, "src/services/preview/show-preview.web.ts")],
    bundle: true,
    minify: true,
    write: false,
  });
  const script = outputFiles.map(({ text }) => text).join("");
  const path = `/_expo/static/js/web/preview-${digest(script)}.js`;
  writeFileSync(join(outDir, path), script);
  // Last in the page, but the app's scripts are deferred, so it runs first.
  const page = join(outDir, "index.html");
  writeFileSync(
    page,
    readFileSync(page, "utf8").replace("</body>", `<script src="${path}"></script></body>`),
  );
}
