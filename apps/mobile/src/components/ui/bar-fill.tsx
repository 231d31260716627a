import Animated, { useReducedMotion } from "react-native-reanimated";
import { MOTION_MS } from "@/constants/theme";

export function BarFill({ percent, color }: { percent: number; color: string }) {
  const still = useReducedMotion();
  return (
    <Animated.View
      style={{
        width: `${percent}%`,
        height: "100%",
        borderRadius: 999,
        backgroundColor: color,
        transitionProperty: "width",
        transitionDuration: still ? 0 : MOTION_MS,
      }}
    />
  );
}
