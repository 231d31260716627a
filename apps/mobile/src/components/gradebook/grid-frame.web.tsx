import type { GridFrameProps } from "./grid-frame-props";

const USUAL_FONT_SIZE = 16;

export const useTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** One box scrolls both ways, which keeps both scroll bars in sight and the edges in step. */
export function GridFrame({ corner, top, side, body, onScroll }: GridFrameProps) {
  return (
    <div
      data-testid="grid-frame"
      className="grid min-h-0 flex-1 grid-cols-[max-content_max-content] content-start overflow-auto"
      onScroll={({ currentTarget }) =>
        onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })
      }
    >
      <div className="sticky left-0 top-0 z-20">{corner}</div>
      <div className="sticky top-0 z-10">{top}</div>
      <div className="sticky left-0 z-10">{side}</div>
      <div>{body}</div>
    </div>
  );
}
