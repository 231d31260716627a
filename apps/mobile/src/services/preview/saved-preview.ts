// Shared by the app, which saves the preview, and by the page's first script, which shows it.

export const PREVIEW_KEY = "today-preview";
export const PREVIEW_ID = "preview";
export const STYLES_ID = "preview-styles";
export const CONTROLS = "[role=button], [role=tab]";
/** Marks the control that was last tapped in the preview. */
export const TAPPED = "data-tapped";

/** Today as it last looked. */
export interface SavedPreview {
  html: string;
  css: string;
  userId: string;
  setting: string;
  /** The rest of that day at the academy, by this device's clock. */
  from: number;
  until: number;
}
