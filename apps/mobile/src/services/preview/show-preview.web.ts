// The page's first script, added by scripts/web/preview-script.ts. It paints Today as it was left,
// and then starts the app.

import { pageSetting } from "./page-setting.web";
import { FONTS_ID, PREVIEW_ID, PREVIEW_KEY, STYLES_ID, type SavedPreview } from "./saved-preview";

const create = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  fields: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), fields);

const isCurrent = ({ userId, setting, from, until }: SavedPreview) =>
  ["/", "/app/today"].includes(location.pathname) &&
  localStorage.getItem("sign-in")?.includes(userId) &&
  setting === pageSetting() &&
  Date.now() >= from &&
  Date.now() < until;

function showPreview(): boolean {
  const saved: SavedPreview | null = JSON.parse(localStorage.getItem(PREVIEW_KEY) ?? "null");
  if (document.hidden || !saved || !isCurrent(saved)) return false;
  const preview = create("div", { id: PREVIEW_ID, inert: true, innerHTML: saved.html });
  preview.style.cssText = "position: fixed; inset: 0; display: flex";
  // React Native for Web's rules come before Tailwind's, as they do in the app.
  document.head.prepend(create("style", { id: STYLES_ID, textContent: saved.css }));
  document.head.append(create("style", { id: FONTS_ID, textContent: saved.fonts }));
  document.body.append(preview);
  return true;
}

function startApp() {
  for (const { href } of document.querySelectorAll<HTMLLinkElement>("link[as=script]")) {
    document.body.append(create("script", { src: href, async: false }));
  }
}

let shown = false;
try {
  shown = showPreview();
} finally {
  // The app's scripts would otherwise run before the first frame.
  if (shown) requestAnimationFrame(() => setTimeout(startApp));
  else startApp();
}
