import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Row, RowGroup } from "@/components/ui/row-group";
import { useLanguageChoice } from "@/hooks/use-language-choice";
import { LANGUAGES } from "@/services/language/catalogues";
import { languageName } from "@/services/language/languages";
import { FOLLOW_DEVICE } from "@/stores/language-store";

export function LanguageRows() {
  const { choice, choose } = useLanguageChoice();
  const option = (value: string) => ({ selected: value === choice, onPress: () => choose(value) });
  return (
    <View role="radiogroup" aria-label={t`Language`}>
      <RowGroup title={t`Language`}>
        <Row icon="phone-portrait-outline" label={t`Device language`} {...option(FOLLOW_DEVICE)} />
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            icon="language-outline"
            label={languageName(language)}
            {...option(language)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
