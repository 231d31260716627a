// The page's first script, added by scripts/web/start-script.ts. It starts at once all that the
// app would otherwise wait for in turn.

import { deviceLanguages } from "../services/language/device-languages.web";
import { LANGUAGE_KEY } from "../services/language/language-key";
import { showPreview } from "../services/preview/show-preview.web";
import { deviceStorage } from "../services/storage/device-storage.web";

declare const BUILD: { scripts: string[]; catalogues: Record<string, string>; worker: string };

/** A guess. The app fetches another itself if it wants one. */
function likelyCatalogue(): string[] {
  const languages = [localStorage.getItem(LANGUAGE_KEY) ?? "", ...deviceLanguages()];
  return languages.flatMap((language) => BUILD.catalogues[language] ?? []).slice(0, 1);
}

let scripts = BUILD.scripts;
function startApp() {
  for (const src of scripts) {
    document.body.append(Object.assign(document.createElement("script"), { src, async: false }));
  }
}

let shown = false;
try {
  new Worker(BUILD.worker);
  deviceStorage.get("opens the database").catch(() => {});
  // After the module loader, and before the app.
  scripts = [...scripts.slice(0, -1), ...likelyCatalogue(), ...scripts.slice(-1)];
  shown = showPreview();
} finally {
  // The app's scripts would otherwise run before the first frame.
  if (shown) requestAnimationFrame(() => setTimeout(startApp));
  else startApp();
}
