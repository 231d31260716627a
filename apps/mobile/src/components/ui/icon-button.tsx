import type { Ink } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Ink;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "secondary",
  size = 20,
  busy = false,
  disabled,
  className = "",
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled}
      className={`min-h-touch min-w-touch items-center justify-center rounded-full ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={size} tone={tone} />}
    </Touchable>
  );
}
