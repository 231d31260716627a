import { useSyncExternalStore } from "react";
import type { GridFrameProps } from "./grid-frame-props";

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

/** One box scrolls both ways, which keeps both scroll bars in sight and the edges in step. */
export function GridFrame({ corner, top, side, body, onScroll }: GridFrameProps) {
  return (
    <div
      data-testid="grid-frame"
      className="min-h-0 flex-1 content-start web:grid web:grid-cols-[max-content_max-content] web:overflow-auto"
      onScroll={({ currentTarget }) =>
        onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })
      }
    >
      <div className="left-0 top-0 z-20 web:sticky">{corner}</div>
      <div className="top-0 z-10 web:sticky">{top}</div>
      <div className="left-0 z-10 web:sticky">{side}</div>
      <div>{body}</div>
    </div>
  );
}
