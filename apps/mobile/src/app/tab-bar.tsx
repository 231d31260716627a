import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { tabNames } from "@/constants/wording/common";
import { useReviewCount } from "@/hooks/use-review-count";
import { haptics } from "@/services/haptics";
import type { IconName } from "@/types/icon";
import type { TabParams } from "@/types/navigation";

const ICONS: Record<keyof TabParams, IconName> = {
  Today: "today-outline",
  Recordings: "mic-outline",
  Classes: "people-outline",
  Review: "headset-outline",
  Assign: "add-circle-outline",
  Settings: "settings-outline",
};

interface TabProps {
  name: keyof TabParams;
  selected: boolean;
  onPress: () => void;
}

function Tab({ name, selected, onPress, badge = 0 }: TabProps & { badge?: number }) {
  const tone = selected ? "default" : "secondary";
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? tabNames.withBadge(tabNames[name], badge) : tabNames[name]}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center justify-center gap-0.5 rounded-xl py-[6px]"
    >
      <View>
        <Icon name={ICONS[name]} size={24} tone={tone} />
        {badge > 0 && (
          <View className="absolute -top-[4px] left-[16px] min-w-[18px] items-center rounded-full bg-accent px-[4px]">
            <Text variant="small" weight="bold" tone="onBright" maxFontSizeMultiplier={1.3}>
              {badge > 99 ? "99+" : badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="small"
        tone={tone}
        weight={selected ? "bold" : "regular"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="max-w-full"
      >
        {tabNames[name]}
      </Text>
    </Touchable>
  );
}

function ReviewTab(props: TabProps) {
  return <Tab {...props} badge={useReviewCount()} />;
}

/** Grows with the text size, which the stock bar's fixed height does not. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      aria-label={tabNames.navigation}
      className="border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const Component = name === "Review" ? ReviewTab : Tab;
          return (
            <Component
              key={key}
              name={name as keyof TabParams}
              selected={index === state.index}
              onPress={() => {
                haptics.tap();
                navigation.navigate(name);
              }}
            />
          );
        })}
      </View>
    </View>
  );
}
