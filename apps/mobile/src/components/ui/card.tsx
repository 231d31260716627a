import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  /** A raw colour for the left edge: `classColor(id)` or one of `useColors()`. */
  edge?: string;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  padded?: boolean;
  className?: string;
  testID?: string;
}

export function Card({ edge, onPress, padded = true, className = "", ...props }: CardProps) {
  const look = {
    className: `rounded-2xl border border-border bg-card ${padded ? "p-4" : ""} ${className}`,
    style: edge ? { borderLeftWidth: 2, borderLeftColor: edge } : undefined,
  };
  return onPress ? (
    <Touchable onPress={onPress} {...look} {...props} />
  ) : (
    <View {...look} {...props} />
  );
}
