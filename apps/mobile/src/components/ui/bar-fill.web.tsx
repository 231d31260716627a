import { MOTION_MS } from "@/constants/theme";

/** Slides by a CSS transform, which costs no script and no layout however many bars move. */
export function BarFill({ percent, color }: { percent: number; color: string }) {
  return (
    <div
      style={{
        height: "100%",
        borderRadius: 999,
        backgroundColor: color,
        // At a fractional width, exactly -100% leaves a sliver.
        transform: `translateX(${percent === 0 ? -102 : percent - 100}%)`,
        transition: `transform ${MOTION_MS}ms ease-out`,
      }}
    />
  );
}
