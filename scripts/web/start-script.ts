import { build } from "esbuild";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { APP_FOLDER } from "../expo";
import { digest } from "../files";
import { editPage } from "./edit-page";

const SCRIPTS = "/_expo/static/js/web";
const SCRIPT_TAG = /<script src="([^"]+)" defer><\/script>/g;

async function addScript(outDir: string, name: string, facts = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(APP_FOLDER, `src/app/${name}.web.ts`)],
    define: { BUILD: JSON.stringify(facts) },
    bundle: true,
    minify: true,
    write: false,
  });
  const script = outputFiles.map(({ text }) => text).join("");
  const path = `${SCRIPTS}/${name}-${digest(script)}.js`;
  writeFileSync(join(outDir, path), script);
  return path;
}

/** Each language's chunk, which Metro names after its file. */
function cataloguesIn(outDir: string) {
  const chunks = readdirSync(join(outDir, SCRIPTS)).filter((name) => name.endsWith(".js"));
  return Object.fromEntries(
    readdirSync(join(APP_FOLDER, "src/locales")).flatMap((file) => {
      const language = basename(file, ".po");
      const chunk = chunks.find((name) => name.startsWith(`${language}-`));
      return chunk ? [[language, `${SCRIPTS}/${chunk}`]] : [];
    }),
  );
}

/** Adds the script that starts the app's own. The page allows none inline. */
export async function addStartScript(outDir: string): Promise<void> {
  const tags = readFileSync(join(outDir, "index.html"), "utf8").matchAll(SCRIPT_TAG);
  const path = await addScript(outDir, "start-page", {
    scripts: Array.from(tags, ([, src]) => src),
    catalogues: cataloguesIn(outDir),
    worker: await addScript(outDir, "warm-intl"),
  });
  editPage(outDir, (html) =>
    html
      .replaceAll(SCRIPT_TAG, '<link rel="preload" as="script" href="$1">')
      .replace("</body>", `<script src="${path}"></script></body>`),
  );
}
