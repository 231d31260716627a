import { Pressable, type PressableProps } from "react-native";

/** The base of all that can be tapped: a button that shows when it is pressed or disabled. */
export function Touchable({ className = "", disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-70 ${disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    />
  );
}
