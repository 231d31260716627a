import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** Stands where content would be, and says what to do next. */
export function EmptyState({ icon, title, message, tone = "neutral", action }: EmptyStateProps) {
  return (
    <View className="items-center gap-1 px-4 py-10">
      <View className={`mb-3 rounded-full p-4 ${TINTS[tone]}`}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="label" weight="regular" tone="secondary" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" compact className="mt-4 px-6" {...action} />}
    </View>
  );
}
