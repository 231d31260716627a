import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";

interface FieldProps {
  title: string;
  error?: string | false;
  role?: "group" | "radiogroup";
  children: ReactNode;
}

export function Field({ title, error, role = "group", children }: FieldProps) {
  return (
    <View role={role} aria-label={title} className="mt-1 gap-1.5">
      <Text variant="small" weight="semibold" className="ml-1 uppercase tracking-wider">
        {title}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" className="ml-1">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
