import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const TURN_MS = 180;
/** The card takes the height that the header, Listen and the feedback leave, within these limits. */
const HEIGHT = { others: 440, least: 164, most: 360 };

interface FlipCardProps {
  /** What is on the side that faces up. The card turns when it changes. */
  face: string;
  lang?: "en";
  hint: string;
  onFlip: () => void;
}

export function FlipCard({ face, lang, hint, onFlip }: FlipCardProps) {
  const [turn] = useState(() => new Animated.Value(1));
  const room = useWindowDimensions().height - HEIGHT.others;
  const minHeight = Math.min(Math.max(room, HEIGHT.least), HEIGHT.most);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (still) return;
      turn.setValue(0);
      Animated.timing(turn, {
        toValue: 1,
        duration: TURN_MS,
        useNativeDriver: Platform.OS !== "web",
      }).start();
    });
  }, [face, turn]);

  const rotateY = turn.interpolate({ inputRange: [0, 1], outputRange: ["80deg", "0deg"] });
  return (
    <Animated.View style={{ minHeight, transform: [{ perspective: 900 }, { rotateY }] }}>
      <Card onPress={onFlip} className="grow items-center gap-3">
        <View className="max-w-full grow justify-center pt-6">
          <Text variant="title" testID="prompt" className="text-center" lang={lang}>
            {face}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="sync-outline" size={16} tone="secondary" />
          <Text variant="caption" className="shrink">
            {hint}
          </Text>
        </View>
      </Card>
    </Animated.View>
  );
}
