import { useEffect, type MouseEvent } from "react";
import { navigate } from "wouter/use-browser-location";
import { useLeaveQuestion } from "../ui/leave-question";

const hasUnsaved = () => document.querySelector("[data-unsaved=true]") !== null;

/** Asks before a link, a reload or closing the tab loses anything that is marked `data-unsaved`. */
export function useLeaveGuard() {
  const [question, ask] = useLeaveQuestion();
  useEffect(() => {
    const warn = (event: Event) => void (hasUnsaved() && event.preventDefault());
    addEventListener("beforeunload", warn);
    return () => removeEventListener("beforeunload", warn);
  }, []);

  function guardLinks(event: MouseEvent) {
    const link = event.target instanceof Element && event.target.closest("a");
    const opensElsewhere = event.ctrlKey || event.metaKey || event.shiftKey;
    if (!link || link.href === location.href || opensElsewhere || !hasUnsaved()) return;
    event.preventDefault();
    ask(() => navigate(link.href));
  }
  return { question, guardLinks };
}
