import { FLASH_MS } from "@/constants/timing";

const reducedMotion = window.matchMedia("(prefers-reduced-motion: reduce)");

function fade(element: HTMLDivElement | null) {
  element?.animate({ opacity: reducedMotion.matches ? [1, 1] : [1, 1, 0.5, 0] }, FLASH_MS);
}

/** Tints its parent once, on mounting. The browser runs the fade off the main thread. */
export function Flash({ color }: { color: string }) {
  return (
    <div
      ref={fade}
      data-testid="flash"
      style={{
        position: "absolute",
        inset: 0,
        borderRadius: 10,
        backgroundColor: color,
        opacity: 0,
        pointerEvents: "none",
      }}
    />
  );
}
