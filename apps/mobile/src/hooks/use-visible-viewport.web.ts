import { useEffect } from "react";

/**
 * Safari lays its keyboard over the page and slides the page about beneath it. So the app is held
 * to the part that can be seen, which keeps a screen's footer above the keys.
 */
export function useVisibleViewport(): void {
  useEffect(() => {
    const { visualViewport: viewport } = window;
    const root = document.getElementById("root");
    if (!viewport || !root) return;

    const fit = () => {
      // Pinching also shrinks the viewport, and must only magnify.
      const isCovered = viewport.scale < 1.01 && viewport.height < document.body.clientHeight - 1;
      root.style.height = isCovered ? `${viewport.height}px` : "";
      root.style.transform = isCovered ? `translateY(${viewport.pageTop}px)` : "";
    };
    const fitAndShowField = () => {
      fit();
      if (root.style.height) document.activeElement?.scrollIntoView({ block: "nearest" });
    };
    viewport.addEventListener("resize", fitAndShowField);
    viewport.addEventListener("scroll", fit);
    return () => {
      viewport.removeEventListener("resize", fitAndShowField);
      viewport.removeEventListener("scroll", fit);
    };
  }, []);
}
