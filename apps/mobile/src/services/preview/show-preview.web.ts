import { pageSetting } from "./page-setting.web";
import {
  CONTROLS,
  PREVIEW_ID,
  PREVIEW_KEY,
  STYLES_ID,
  TAPPED,
  type SavedPreview,
} from "./saved-preview";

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

/** The control stays pressed until the app takes the tap over. */
function keepTap({ target }: Event) {
  document.querySelector(`[${TAPPED}]`)?.removeAttribute(TAPPED);
  (target as Element).closest(CONTROLS)?.setAttribute(TAPPED, "");
}

/** Paints Today as it was left, if that still holds. It runs before the app does. */
export function showPreview(): boolean {
  const saved: SavedPreview | null = JSON.parse(localStorage.getItem(PREVIEW_KEY) ?? "null");
  if (document.hidden || !saved || !isCurrent(saved)) return false;
  const preview = create("div", {
    id: PREVIEW_ID,
    ariaHidden: "true",
    onclick: keepTap,
    innerHTML: saved.html,
  });
  preview.style.cssText = "position: fixed; inset: 0; display: flex";
  // React Native for Web's rules come before Tailwind's, as they do in the app.
  document.head.prepend(
    create("style", { id: STYLES_ID, textContent: `${saved.css} [${TAPPED}] { opacity: 0.7 }` }),
  );
  document.body.append(preview);
  return true;
}
