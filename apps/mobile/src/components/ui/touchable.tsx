import type { KeyboardEvent } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";

/** react-native-web lets Space press a button only, but people expect it of choices and tabs too. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

/** The base of all that can be tapped: a button that shows when it is pressed or disabled. */
export function Touchable({ role = "button", className = "", disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`${disabled ? "opacity-50" : ""} active:opacity-70 ${className}`}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown: clickOnSpace })}
      {...props}
    />
  );
}
