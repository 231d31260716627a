/** All that the page's look depends on beside the homework: the build, and the browser's state. */
export const pageSetting = (): string =>
  [
    document.querySelector<HTMLLinkElement>("link[href*='/index-']")?.href,
    window.innerWidth,
    matchMedia("(prefers-color-scheme: dark)").matches,
    navigator.language,
  ].join();
