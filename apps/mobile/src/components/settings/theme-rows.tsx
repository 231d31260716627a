import { View } from "react-native";
import { Row, RowGroup } from "@/components/ui/row-group";
import { settings } from "@/constants/wording/account";
import { chooseTheme, useThemeStore, type ThemeChoice } from "@/stores/theme-store";
import type { IconName } from "@/types/icon";

const CHOICES: { choice: ThemeChoice; icon: IconName }[] = [
  { choice: "system", icon: "phone-portrait-outline" },
  { choice: "light", icon: "sunny-outline" },
  { choice: "dark", icon: "moon-outline" },
];

export function ThemeRows() {
  const chosen = useThemeStore((state) => state.choice);
  return (
    <View role="radiogroup" aria-label={settings.appearance}>
      <RowGroup title={settings.appearance}>
        {CHOICES.map(({ choice, icon }) => (
          <Row
            key={choice}
            icon={icon}
            label={settings.themes[choice]}
            selected={choice === chosen}
            onPress={() => chooseTheme(choice)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
