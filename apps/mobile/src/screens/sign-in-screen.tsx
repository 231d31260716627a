import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { SignInForm } from "@/components/sign-in/sign-in-form";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export function SignInScreen() {
  return (
    <Screen>
      <View className="w-full max-w-md grow justify-center gap-6 self-center py-6">
        <View className="items-start gap-3 px-1">
          <View className="max-w-full flex-row items-center gap-2 rounded-full border border-border bg-chip px-3 py-1.5">
            <Icon name="book" size={14} tone="accent" />
            <Text variant="small" weight="semibold" className="shrink uppercase tracking-widest">
              {t`English Homework`}
            </Text>
          </View>
          <Text variant="hero" heading={1}>
            {t`Sign in`}
          </Text>
          <Text tone="secondary">{t`Use the ID and password from your academy.`}</Text>
        </View>
        <SignInForm />
        <Text variant="label" tone="secondary" className="text-center">
          {t`No ID? Ask your academy`}
        </Text>
      </View>
    </Screen>
  );
}
