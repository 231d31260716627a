import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { useLanguageChoice } from "@/hooks/use-language-choice";
import { LANGUAGES } from "@/services/language/catalogues";
import { languageName } from "@/services/language/languages";

export function LanguageChips() {
  const { language: shown, choose } = useLanguageChoice();
  return (
    <View
      role="radiogroup"
      aria-label={t`Language`}
      className="flex-row flex-wrap justify-center gap-x-2"
    >
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={languageName(language)}
          selected={language === shown}
          onPress={() => choose(language)}
        />
      ))}
    </View>
  );
}
