import { Fragment, type ReactNode } from "react";
import { useLanguageStore } from "@/stores/language-store";

/** Mounts its children afresh when the language changes, since React Compiler keeps worded text. */
export function InLanguage({ children }: { children: ReactNode }) {
  const language = useLanguageStore((state) => state.language);
  return <Fragment key={language}>{children}</Fragment>;
}
