/** A phone's own app is on the home screen already, and its storage is never cleared for it. */
export const canAddToHomeScreen: boolean = false;

export function askToKeepStorage(): void {}
