import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { Row, RowGroup } from "@/components/ui/row-group";
import { chooseTheme, useThemeStore, type ThemeChoice } from "@/stores/theme-store";
import type { IconName } from "@/types/icon";

const CHOICES: { choice: ThemeChoice; name: MessageDescriptor; icon: IconName }[] = [
  { choice: "system", name: msg`System`, icon: "phone-portrait-outline" },
  { choice: "light", name: msg`Light`, icon: "sunny-outline" },
  { choice: "dark", name: msg`Dark`, icon: "moon-outline" },
];

export function ThemeRows() {
  const chosen = useThemeStore((state) => state.choice);
  return (
    <View role="radiogroup" aria-label={t`Appearance`}>
      <RowGroup title={t`Appearance`}>
        {CHOICES.map(({ choice, name, icon }) => (
          <Row
            key={choice}
            icon={icon}
            label={i18n.t(name)}
            selected={choice === chosen}
            onPress={() => chooseTheme(choice)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
