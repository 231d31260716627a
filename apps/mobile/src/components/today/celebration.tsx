import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, View } from "react-native";
import { useColors } from "@/hooks/use-theme";
import { haptics } from "@/services/haptics";
import { useClockStore } from "@/stores/clock-store";
import { useDraftStore } from "@/stores/draft-store";

const BURST_MS = 1400;
const PIECES = 18;
const START_RADIUS = 34;

function Confetti({ burst }: { burst: Animated.Value }) {
  const { accent, done, info } = useColors();
  const opacity = burst.interpolate({ inputRange: [0, 0.05, 0.8, 1], outputRange: [0, 1, 1, 0] });
  return Array.from({ length: PIECES }, (_, index) => (
    <Animated.View
      key={index}
      style={{
        position: "absolute",
        width: 9,
        height: 5,
        borderRadius: 2,
        opacity,
        backgroundColor: [accent, done, info][index % 3],
        transform: [
          { rotate: `${(index * 360) / PIECES}deg` },
          {
            translateX: burst.interpolate({
              inputRange: [0, 1],
              outputRange: [START_RADIUS, START_RADIUS + (index % 2 ? 22 : 12)],
            }),
          },
        ],
      }}
    />
  ));
}

/** A burst around the ring, once for each time that the day's work is finished. */
export function Celebration({ itemsDone }: { itemsDone: number }) {
  const occasion = useClockStore((clock) => `${clock.today}/${itemsDone}`);
  const focused = useIsFocused();
  const [burst] = useState(() => new Animated.Value(0));
  const [bursting, setBursting] = useState(false);

  useEffect(() => {
    if (!focused || useDraftStore.getState().celebrated === occasion) return;
    useDraftStore.setState({ celebrated: occasion });
    haptics.success();
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (still) return;
      setBursting(true);
      burst.setValue(0);
      Animated.timing(burst, {
        toValue: 1,
        duration: BURST_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start(() => setBursting(false));
    });
  }, [burst, focused, occasion]);

  if (!bursting) return null;
  return (
    <View
      aria-hidden
      testID="celebration"
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      <Confetti burst={burst} />
    </View>
  );
}
