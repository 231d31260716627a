// A script of its own, which scripts/web/preview-script.ts puts ahead of the app's. It paints Today
// as it was left, while the app starts.

import { pageSetting } from "./page-setting.web";
import { FONTS_ID, PREVIEW_ID, PREVIEW_KEY, STYLES_ID, type SavedPreview } from "./saved-preview";

const saved: SavedPreview | null = JSON.parse(localStorage.getItem(PREVIEW_KEY) ?? "null");
const isCurrent = ({ userId, setting, from, until }: SavedPreview) =>
  ["/", "/app/today"].includes(location.pathname) &&
  localStorage.getItem("sign-in")?.includes(userId) &&
  setting === pageSetting() &&
  Date.now() >= from &&
  Date.now() < until;

if (saved && isCurrent(saved)) {
  const style = (textContent: string, id: string) =>
    Object.assign(document.createElement("style"), { textContent, id });
  const preview = Object.assign(document.createElement("div"), {
    id: PREVIEW_ID,
    inert: true,
    innerHTML: saved.html,
  });
  preview.style.cssText = "position: fixed; inset: 0; display: flex";
  // React Native for Web's rules come before Tailwind's, as they do in the app.
  document.head.prepend(style(saved.css, STYLES_ID));
  document.head.append(style(saved.fonts, FONTS_ID));
  document.body.append(preview);
}
