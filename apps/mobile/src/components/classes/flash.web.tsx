import { FLASH_MS } from "@/constants/timing";

/** Each fade is a layer that every frame pays for. Beyond this many, the tint just goes out. */
const MOST_FADES = 20;

const reducedMotion = window.matchMedia("(prefers-reduced-motion: reduce)");
const lit = new Set<HTMLElement>();

function light(element: HTMLDivElement) {
  lit.add(element);
  if (lit.size <= MOST_FADES && !reducedMotion.matches) {
    element.animate({ opacity: [1, 1, 0.5, 0] }, { duration: FLASH_MS, fill: "forwards" });
  }
  const timer = setTimeout(() => {
    element.hidden = true;
    lit.delete(element);
  }, FLASH_MS);
  return () => {
    clearTimeout(timer);
    lit.delete(element);
  };
}

/** Tints its parent once, on mounting. */
export function Flash({ color }: { color: string }) {
  return (
    <div
      ref={light}
      data-testid="flash"
      style={{
        position: "absolute",
        inset: 0,
        borderRadius: 10,
        backgroundColor: color,
        pointerEvents: "none",
      }}
    />
  );
}
