import { MOTION_MS } from "@/constants/theme";
import type { RingArcProps } from "./ring-arc";

export function RingArc({ fraction, ...circle }: RingArcProps) {
  const length = 2 * Math.PI * circle.r;
  return (
    <circle
      {...circle}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={length}
      style={{
        strokeDashoffset: length * (1 - fraction),
        transition: `stroke-dashoffset ${MOTION_MS}ms ease-out`,
      }}
    />
  );
}
