import { create } from "zustand";

const SHOWN_MS = 6000;

interface Toast {
  text: string;
  tone: "done" | "danger";
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast["tone"] = "done"): void {
  const toast = { text, tone };
  useToast.setState({ toast });
  setTimeout(
    () => useToast.setState((now) => (now.toast === toast ? { toast: null } : now)),
    SHOWN_MS,
  );
}
