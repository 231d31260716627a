import type { Tone } from "@english-homework/mobile/src/constants/theme";
import { i18n } from "@lingui/core";
import type { ReactNode } from "react";
import { useToast } from "../services/toasts";
import { Icon, type IconName } from "./icon";

interface PillProps {
  tone?: Tone;
  icon?: IconName;
  children: ReactNode;
}

export function Pill({ tone = "neutral", icon, children }: PillProps) {
  return (
    <span className={`pill tone-${tone}`}>
      {icon && <Icon name={icon} />}
      {children}
    </span>
  );
}

/** A notice within a page or form. Screen readers announce a `danger` one at once. */
export function Banner({
  tone = "info",
  icon,
  action,
  children,
}: PillProps & { action?: ReactNode }) {
  return (
    <div className={`banner tone-${tone}`} role={tone === "danger" ? "alert" : undefined}>
      <Icon
        name={icon ?? (tone === "info" ? "information-circle-outline" : "alert-circle-outline")}
      />
      <p className="grow">{children}</p>
      {action}
    </div>
  );
}

export function Bar({ percent, label }: { percent: number; label: string }) {
  return (
    <div className="bar">
      <progress value={percent} max={100} aria-label={label} data-full={percent === 100} />
      <strong>{i18n.number(percent / 100, { style: "percent" })}</strong>
    </div>
  );
}

export function ToastHost() {
  const { toast } = useToast();
  return (
    <div className="toasts" role="status">
      {toast && (
        <p className={`banner tone-${toast.tone}`}>
          <Icon name={toast.tone === "done" ? "checkmark-circle" : "alert-circle-outline"} />
          {toast.text}
        </p>
      )}
    </div>
  );
}
