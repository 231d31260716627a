import { MOTION_MS } from "@/constants/theme";
import type { RingProps } from "./ring";

export function Ring({ size, circle, fraction, color, trackColor }: RingProps) {
  const length = 2 * Math.PI * circle.r;
  return (
    <svg width={size} height={size} fill="none">
      <circle {...circle} stroke={trackColor} />
      {fraction > 0 && (
        <circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={length}
          style={{
            strokeDashoffset: length * (1 - fraction),
            transition: `stroke-dashoffset ${MOTION_MS}ms ease-out`,
          }}
        />
      )}
    </svg>
  );
}
