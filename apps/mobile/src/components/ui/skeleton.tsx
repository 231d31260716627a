import { View } from "react-native";

/** A grey stand-in for content that is loading. Size it by class, such as `h-4 w-1/2`. */
export function Skeleton({ className = "" }: { className?: string }) {
  return <View aria-hidden className={`rounded-lg bg-border web:animate-pulse ${className}`} />;
}
