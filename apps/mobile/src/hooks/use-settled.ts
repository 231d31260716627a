import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 300;

/** False for a moment after mounting, so that a double tap cannot press what has just appeared. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
