import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const TURN_MS = 180;

interface FlipCardProps {
  /** What is on the side that faces up. The card turns when it changes. */
  face: string;
  hint: string;
  onFlip: () => void;
}

export function FlipCard({ face, hint, onFlip }: FlipCardProps) {
  const [turn] = useState(() => new Animated.Value(1));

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
    <Animated.View style={{ transform: [{ perspective: 900 }, { rotateY }] }}>
      <Card onPress={onFlip} className="min-h-[240px] items-center gap-3">
        <View className="max-w-full grow justify-center pt-6">
          <Text variant="title" testID="prompt" className="text-center">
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
