import { useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Circle } from "react-native-svg";
import { MOTION_MS } from "@/constants/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface RingArcProps {
  cx: number;
  cy: number;
  r: number;
  stroke: string;
  strokeWidth: number;
  fraction: number;
}

export function RingArc({ fraction, ...circle }: RingArcProps) {
  const length = 2 * Math.PI * circle.r;
  const shown = useSharedValue(fraction);
  useEffect(() => shown.set(withTiming(fraction, { duration: MOTION_MS })), [shown, fraction]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));
  return (
    <AnimatedCircle
      {...circle}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={length}
      animatedProps={animatedProps}
    />
  );
}
