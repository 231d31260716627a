import { StyleSheet } from "react-native";
import Animated, { steps, useReducedMotion } from "react-native-reanimated";
import { FLASH_MS } from "@/constants/timing";

const FADE = { from: { opacity: 1 }, "40%": { opacity: 1 }, to: { opacity: 0 } };

/** Tints its parent once, on mounting. */
export function Flash({ color }: { color: string }) {
  const still = useReducedMotion();
  return (
    <Animated.View
      pointerEvents="none"
      style={{
        ...StyleSheet.absoluteFill,
        borderRadius: 10,
        backgroundColor: color,
        opacity: 0,
        animationName: FADE,
        animationDuration: FLASH_MS,
        animationTimingFunction: still ? steps(1) : "ease-out",
      }}
    />
  );
}
