import { t } from "@lingui/core/macro";
import { chooseLanguage, useLanguageStore } from "@/stores/language-store";
import { showToast } from "@/stores/toast-store";

export function useLanguageChoice() {
  const { choice, language } = useLanguageStore();
  const choose = (chosen: string) =>
    void chooseLanguage(chosen).catch(() =>
      showToast(
        t`The language could not be changed. Check your connection and try again.`,
        "danger",
      ),
    );
  return { choice, language, choose };
}
