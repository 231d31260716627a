import { pageSetting } from "./page-setting.web";
import {
  CONTROLS,
  PREVIEW_ID,
  PREVIEW_KEY,
  STYLES_ID,
  TAPPED,
  type SavedPreview,
} from "./saved-preview";

export const isPreviewShown = (): boolean => document.getElementById(PREVIEW_ID) !== null;

const SCROLLER = "[role=main] [tabindex]:not([role])";
const nameOf = (control: Element) => control.getAttribute("aria-label") ?? control.textContent;

/** The app's own copy of a control of the preview, if it has one that says the same. */
function counterpartOf(tapped: HTMLElement, preview: Element, app: Element) {
  const alike = (within: Element) =>
    [...within.querySelectorAll<HTMLElement>(CONTROLS)].filter(
      (control) => nameOf(control) === nameOf(tapped),
    );
  return alike(app)[alike(preview).indexOf(tapped)];
}

/** Gives way to the app, which goes on from where the preview was scrolled to and tapped. */
export function hidePreview(): void {
  const [preview, app] = [document.getElementById(PREVIEW_ID), document.getElementById("root")];
  if (!preview || !app) return;
  const top = preview.querySelector(SCROLLER)?.scrollTop;
  const tapped = preview.querySelector<HTMLElement>(`[${TAPPED}]`);
  preview.remove();
  document.getElementById(STYLES_ID)?.remove();
  if (top) app.querySelector(SCROLLER)?.scrollTo({ top });
  // The navigators take commands only once their own effects have run.
  if (tapped) setTimeout(() => counterpartOf(tapped, preview, app)?.click());
}

function rulesOf(id: string): string {
  const rules = document.querySelector<HTMLStyleElement>(`style#${id}`)?.sheet?.cssRules ?? [];
  return Array.from(rules, (rule) => rule.cssText).join("");
}

export const forgetPreview = (): void => localStorage.removeItem(PREVIEW_KEY);

export function savePreview(userId: string, validMs: number): void {
  forgetPreview();
  if (document.querySelector("[aria-modal], [data-testid=celebration]")) return;
  const preview: SavedPreview = {
    html: document.getElementById("root")?.innerHTML ?? "",
    css: rulesOf("react-native-stylesheet"),
    userId,
    setting: pageSetting(),
    from: Date.now(),
    until: Date.now() + validMs,
  };
  localStorage.setItem(PREVIEW_KEY, JSON.stringify(preview));
}
