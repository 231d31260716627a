import { build } from "esbuild";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { APP_FOLDER } from "../expo";
import { digest } from "../files";

/** Adds the script that paints the preview and then runs the app's own. The page allows none inline. */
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
  const page = join(outDir, "index.html");
  const html = readFileSync(page, "utf8")
    .replaceAll(
      /<script src="([^"]+)" defer><\/script>/g,
      '<link rel="preload" as="script" href="$1">',
    )
    .replace("</body>", `<script src="${path}"></script></body>`);
  writeFileSync(page, html);
}
