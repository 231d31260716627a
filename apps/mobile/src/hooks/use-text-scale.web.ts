import { useSyncExternalStore } from "react";

const USUAL_FONT_SIZE = 16;

const textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** Browsers have no event for their text size, so this watches a box that is one letter wide. */
function watchTextSize(onChange: () => void) {
  const ruler = document.body.appendChild(document.createElement("div"));
  ruler.style.cssText = "position: fixed; width: 1rem";
  const observer = new ResizeObserver(onChange);
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
}

export const useTextScale = () => useSyncExternalStore(watchTextSize, textScale);
