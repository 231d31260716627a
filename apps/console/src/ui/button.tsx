import type { ComponentProps } from "react";
import { Icon, type IconName } from "./icon";

interface ButtonProps extends ComponentProps<"button"> {
  variant?: "primary" | "secondary" | "danger" | "plain";
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({ variant = "secondary", icon, busy, children, ...button }: ButtonProps) {
  return (
    <button
      type="button"
      {...button}
      className={`button ${variant}`}
      aria-busy={busy}
      onClick={busy ? (event) => event.preventDefault() : button.onClick}
    >
      {busy ? <span className="spinner" aria-hidden /> : icon && <Icon name={icon} />}
      {children}
    </button>
  );
}
