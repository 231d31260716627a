import type { GridFrameProps } from "./grid-frame-props";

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
