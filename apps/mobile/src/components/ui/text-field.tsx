import { useId, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColors, useScheme } from "@/hooks/use-theme";
import type { IconName } from "@/types/icon";
import { Icon } from "./icon";
import { Text } from "./text";

interface TextFieldProps extends Omit<TextInputProps, "className" | "onFocus" | "onBlur"> {
  label: string;
  error?: string;
  icon?: IconName;
  /** Sits inside the field at its right, such as an IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, icon, trailing, ...input }: TextFieldProps) {
  const colors = useColors();
  const scheme = useScheme();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const restingBorder = error ? "border-danger" : "border-outline";
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View
        className={`min-h-control flex-row items-center rounded-xl bg-background ${focused ? "border-2 border-info" : `border p-px ${restingBorder}`}`}
      >
        {icon && (
          <View className="pl-3.5">
            <Icon name={icon} size={18} tone="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          {...(error ? { "aria-invalid": true, "aria-describedby": errorId } : null)}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          textAlignVertical={input.multiline ? "top" : "center"}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={`min-w-0 flex-1 rounded-xl px-3 py-3 text-[1rem] text-foreground web:font-sans ${input.multiline ? "min-h-24 web:break-keep web:[field-sizing:content]" : "min-h-touch"}`}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text id={errorId} role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
