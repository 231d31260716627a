import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, View } from "react-native";
import { useColors } from "@/hooks/use-theme";
import { haptics } from "@/services/haptics";
import { useDraftStore } from "@/stores/draft-store";

const BURST_MS = 1400;
const PIECES = 18;

function Pieces({ burst, radius }: { burst: Animated.Value; radius: number }) {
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
              outputRange: [radius, radius + (index % 2 ? 22 : 12)],
            }),
          },
        ],
      }}
    />
  ));
}

/** Bursts once, from a circle of this radius at the centre of its parent. */
export function Confetti({ radius }: { radius: number }) {
  const [burst] = useState(() => new Animated.Value(0));
  const [bursting, setBursting] = useState(false);

  useEffect(() => {
    haptics.success();
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (still) return;
      setBursting(true);
      Animated.timing(burst, {
        toValue: 1,
        duration: BURST_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start(() => setBursting(false));
    });
  }, [burst]);

  if (!bursting) return null;
  return (
    <View
      aria-hidden
      testID="celebration"
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      <Pieces burst={burst} radius={radius} />
    </View>
  );
}

/** Confetti when Today is in view with finished homework that it has not yet celebrated. */
export function DayCelebration({ ids, radius }: { ids: string[]; radius: number }) {
  const focused = useIsFocused();
  const isNews = useDraftStore(({ celebrated }) => ids.some((id) => !celebrated?.includes(id)));
  const occasion = ids.join();
  const [shown, setShown] = useState<string>();
  if (focused && isNews && shown !== occasion) setShown(occasion);

  useEffect(() => {
    if (shown) useDraftStore.setState({ celebrated: shown });
  }, [shown]);

  return shown ? <Confetti key={shown} radius={radius} /> : null;
}
