export const canAddToHomeScreen = window.matchMedia(
  "(display-mode: browser) and (pointer: coarse)",
).matches;

/** A browser may otherwise clear the sign-in and unsent work when space runs short. */
export function askToKeepStorage(): void {
  // Plain HTTP has no storage manager.
  navigator.storage?.persist?.().catch(console.warn);
}
