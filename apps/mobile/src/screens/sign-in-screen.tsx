import { View } from "react-native";
import { SignInForm } from "@/components/sign-in/sign-in-form";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { signIn } from "@/constants/wording/account";

export function SignInScreen() {
  return (
    <Screen>
      <View className="w-full max-w-md grow justify-center gap-6 self-center py-6">
        <View className="items-start gap-3 px-1">
          <View className="max-w-full flex-row items-center gap-2 rounded-full border border-border bg-chip px-3 py-1.5">
            <Icon name="book" size={14} tone="accent" />
            <Text variant="small" weight="semibold" className="shrink uppercase tracking-widest">
              {signIn.badge}
            </Text>
          </View>
          <Text variant="hero" heading={1}>
            {signIn.title}
          </Text>
          <Text tone="secondary">{signIn.lead}</Text>
        </View>
        <SignInForm />
        <Text variant="label" tone="secondary" className="text-center">
          {signIn.noId}
        </Text>
      </View>
    </Screen>
  );
}
