/** Marks the part of the app that lies behind sheets and dialogs. */
export const PAGE_ID = "page";
