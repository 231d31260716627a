import type { Credentials } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { Platform, View } from "react-native";
import { useStore } from "zustand";
import { HomeScreenRow } from "@/components/shared/home-screen-row";
import { InLanguage } from "@/components/shared/in-language";
import { ServerRow } from "@/components/shared/server-row";
import { LanguageChips } from "@/components/sign-in/language-chips";
import { ServerForm } from "@/components/sign-in/server-form";
import { SignInForm } from "@/components/sign-in/sign-in-form";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { canAddToHomeScreen } from "@/services/home-screen";
import { serverAddress } from "@/services/server-address";

function Forms({ form }: { form: UseFormReturn<Credentials> }) {
  const { url, isTyped } = useStore(serverAddress);
  const [isChanging, setChanging] = useState(false);
  if (!url || isChanging) return <ServerForm onSaved={() => setChanging(false)} />;
  return (
    <>
      {/* A browser shows the address itself. */}
      {Platform.OS !== "web" && (
        <RowGroup>
          <ServerRow onPress={isTyped ? () => setChanging(true) : undefined} />
        </RowGroup>
      )}
      <SignInForm form={form} />
    </>
  );
}

function SignInPage({ form }: { form: UseFormReturn<Credentials> }) {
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
        <Forms form={form} />
        <Text variant="label" tone="secondary" className="text-center">
          {t`No ID? Ask your academy`}
        </Text>
        <LanguageChips />
        {canAddToHomeScreen && (
          <RowGroup>
            <HomeScreenRow />
          </RowGroup>
        )}
      </View>
    </Screen>
  );
}

export function SignInScreen() {
  // Held out here, so that what was typed outlasts a change of language.
  const form = useForm<Credentials>({ defaultValues: { loginId: "", password: "" } });
  return (
    <InLanguage>
      <SignInPage form={form} />
    </InLanguage>
  );
}
