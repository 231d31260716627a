import { View } from "react-native";
import type { Ink } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  tone?: Ink;
  /** With `onToggle`, makes the title the switch of a collapsible section. */
  expanded?: boolean;
  onToggle?: () => void;
}

export function SectionTitle({ title, icon, tone, expanded, onToggle }: SectionTitleProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="section" tone={tone} heading={onToggle ? undefined : 2} className="flex-1">
        {title}
      </Text>
    </>
  );
  if (!onToggle) return <View className="mt-2 flex-row items-center gap-1.5">{content}</View>;
  return (
    <Touchable
      onPress={onToggle}
      aria-expanded={expanded}
      className="-mb-2 min-h-touch flex-row items-center gap-1.5 rounded-lg"
    >
      {content}
      <Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} tone="secondary" />
    </Touchable>
  );
}
