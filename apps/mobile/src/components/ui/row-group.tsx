import { Children, type ReactNode } from "react";
import { View } from "react-native";
import type { Ink } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowGroupProps {
  title?: string;
  /** A line beneath the title. */
  detail?: string;
  children: ReactNode;
}

/** Rows in one card, divided by hairlines. */
export function RowGroup({ title, detail, children }: RowGroupProps) {
  return (
    <View className="gap-2">
      {title && (
        <Text
          variant="small"
          weight="semibold"
          heading={2}
          className="ml-1 mt-2 uppercase tracking-wider"
        >
          {title}
        </Text>
      )}
      {detail && (
        <Text variant="caption" className="-mt-1.5 ml-1">
          {detail}
        </Text>
      )}
      <View className="rounded-2xl border border-border bg-card">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? "border-t border-border" : ""}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  label: string;
  /** Set where the label is the lesson's English. */
  lang?: "en";
  icon?: IconName;
  detail?: string;
  value?: string;
  tone?: Ink;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  role?: "radio" | "checkbox";
  busy?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const ROW = "min-h-control flex-row items-center gap-3 rounded-2xl px-4 py-3";

export function Row({
  label,
  lang,
  icon,
  detail,
  value,
  tone,
  trailing,
  selected,
  role = "radio",
  busy,
  disabled,
  onPress,
}: RowProps) {
  const isChoice = selected !== undefined;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? "secondary"} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={tone} lang={lang} className="max-w-full">
            {label}
          </Text>
          {value ? (
            <Text tone="secondary" className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {busy && <Spinner />}
      {trailing}
      {isChoice && (
        <Icon
          name={selected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          tone={selected ? "default" : "secondary"}
        />
      )}
      {onPress && !isChoice && !busy && !trailing && (
        <Icon name="chevron-forward" size={18} tone="secondary" />
      )}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable
      {...(isChoice && { role, "aria-checked": selected })}
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      className={ROW}
    >
      {content}
    </Touchable>
  );
}
