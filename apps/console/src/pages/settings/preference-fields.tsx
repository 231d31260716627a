import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { describeFailure } from "../../services/failure-wording";
import { applyPreferences, usePreferences, type Theme } from "../../services/preferences";
import { showToast } from "../../services/toasts";
import { Select } from "../../ui/fields";

const prefer: typeof applyPreferences = (changes) =>
  applyPreferences(changes).catch((error) => showToast(describeFailure(error), "danger"));

const ownNameOf = (language: string) =>
  new Intl.DisplayNames(language, { type: "language" }).of(language) ?? language;

export function LanguageSelect() {
  return (
    <Select
      label={t`Language`}
      value={i18n.locale}
      choices={LANGUAGES.map((value) => ({ value, label: ownNameOf(value) }))}
      onChange={(event) => prefer({ language: event.target.value })}
    />
  );
}

export function ThemeSelect() {
  const { theme } = usePreferences();
  return (
    <Select
      label={t`Appearance`}
      value={theme}
      choices={[
        { value: "system", label: t`Same as this device` },
        { value: "light", label: t`Light` },
        { value: "dark", label: t`Dark` },
      ]}
      onChange={(event) => prefer({ theme: event.target.value as Theme })}
    />
  );
}
