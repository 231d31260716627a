import { useEffect, useState } from "react";

export const DOUBLE_TAP_MS = 300;

/** False for a moment after something is shown, so that a double tap cannot press it. */
export function useSettled(shown = true): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled;
}
