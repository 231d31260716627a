import type { ReactNode } from "react";

export interface Offset {
  x: number;
  y: number;
}

/** A table's four parts, each of its full size. The top and side ones stay put as the body scrolls. */
export interface GridFrameProps {
  corner: ReactNode;
  top: ReactNode;
  side: ReactNode;
  body: ReactNode;
  onScroll: (offset: Partial<Offset>) => void;
}
