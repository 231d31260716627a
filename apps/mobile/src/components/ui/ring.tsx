import { useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { MOTION_MS } from "@/constants/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface RingProps {
  size: number;
  circle: { cx: number; cy: number; r: number; strokeWidth: number };
  fraction: number;
  color: string;
  trackColor: string;
}

export function Ring({ size, circle, fraction, color, trackColor }: RingProps) {
  const length = 2 * Math.PI * circle.r;
  const shown = useSharedValue(fraction);
  useEffect(() => shown.set(withTiming(fraction, { duration: MOTION_MS })), [shown, fraction]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));
  return (
    <Svg width={size} height={size}>
      <Circle {...circle} fill="none" stroke={trackColor} />
      {fraction > 0 && (
        <AnimatedCircle
          {...circle}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={length}
          animatedProps={animatedProps}
        />
      )}
    </Svg>
  );
}
