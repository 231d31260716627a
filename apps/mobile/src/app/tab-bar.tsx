import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { useReportTabBarHeight } from "@/components/ui/tab-bar-height";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRecordingCounts } from "@/hooks/use-recording-counts";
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

const NAMES: Record<keyof TabParams, MessageDescriptor> = {
  Today: msg`Today`,
  Recordings: msg`Recordings`,
  Classes: msg`Classes`,
  Review: msg`Review`,
  Assign: msg`Assign`,
  Settings: msg`Settings`,
};

interface TabProps {
  name: keyof TabParams;
  selected: boolean;
  onPress: () => void;
}

function Tab({ name, selected, onPress, badge = 0 }: TabProps & { badge?: number }) {
  const tone = selected ? "default" : "secondary";
  const tab = i18n.t(NAMES[name]);
  const waiting = badge > 99 ? "99+" : String(badge);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? t`${tab}, ${waiting} waiting` : tab}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center justify-center gap-0.5 rounded-xl py-[6px]"
    >
      <Icon name={ICONS[name]} size={24} tone={tone} />
      <Text
        variant="small"
        tone={tone}
        weight={selected ? "bold" : "regular"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="max-w-full web:text-[length:min(0.75rem,17px)] web:leading-[1.34]"
      >
        {tab}
      </Text>
      {/* After the name, so that the visible text is in the order of the spoken label. */}
      {badge > 0 && (
        <View className="absolute left-1/2 top-[4px] ml-[4px] min-w-[18px] items-center rounded-full bg-accent px-[4px]">
          <Text
            variant="small"
            weight="bold"
            tone="onBright"
            allowFontScaling={false}
            style={{ fontSize: 12, lineHeight: 18 }}
          >
            {waiting}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function ReviewTab(props: TabProps) {
  return <Tab {...props} badge={useRecordingCounts().submitted} />;
}

/** Grows with the text size, which the stock bar's fixed height does not. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const insets = useSafeAreaInsets();
  const reportHeight = useReportTabBarHeight();
  return (
    <View
      role="navigation"
      onLayout={reportHeight && (({ nativeEvent }) => reportHeight(nativeEvent.layout.height))}
      aria-label={t`Main`}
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
                // A stack inside the open tab goes back to its first screen on this.
                navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            />
          );
        })}
      </View>
    </View>
  );
}
