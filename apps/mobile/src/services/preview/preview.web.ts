import { pageSetting } from "./page-setting.web";
import { FONTS_ID, PREVIEW_ID, PREVIEW_KEY, STYLES_ID, type SavedPreview } from "./saved-preview";

export const isPreviewShown = (): boolean => document.getElementById(PREVIEW_ID) !== null;

export function hidePreview(): void {
  for (const id of [PREVIEW_ID, STYLES_ID]) document.getElementById(id)?.remove();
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
    fonts: rulesOf(FONTS_ID),
    userId,
    setting: pageSetting(),
    from: Date.now(),
    until: Date.now() + validMs,
  };
  localStorage.setItem(PREVIEW_KEY, JSON.stringify(preview));
}
