import { useEffect, useEffectEvent, useRef } from "react";
import { PAGE_ID } from "@/constants/page";

let openModals = 0;

/** Moves the keyboard into a modal, keeps it off the page behind, and hands it back on closing. */
export function useModalFocus(onEscape: () => void) {
  const ref = useRef<HTMLElement>(null);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === "Escape") onEscape();
  });
  useEffect(() => {
    const opener = document.activeElement;
    const page = document.getElementById(PAGE_ID);
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    openModals += 1;
    page?.toggleAttribute("inert", true);
    ref.current?.focus();
    document.addEventListener("keydown", listener);
    return () => {
      document.removeEventListener("keydown", listener);
      openModals -= 1;
      page?.toggleAttribute("inert", openModals > 0);
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);
  return ref;
}
