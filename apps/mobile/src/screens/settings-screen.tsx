import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { DeletionRow } from "@/components/settings/deletion-row";
import { LanguageRows } from "@/components/settings/language-rows";
import { MicrophoneRow } from "@/components/settings/microphone-row";
import { ReminderRow } from "@/components/settings/reminder-row";
import { PasswordRow } from "@/components/settings/password-row";
import { SignOutRow } from "@/components/settings/sign-out-row";
import { ThemeRows } from "@/components/settings/theme-rows";
import { HomeScreenRow } from "@/components/shared/home-screen-row";
import { ServerRow } from "@/components/shared/server-row";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useProfile } from "@/hooks/use-session";
import { canAddToHomeScreen } from "@/services/home-screen";
import { canRemind } from "@/services/notifications";
import { dotted } from "@/utils/wording";

export function SettingsScreen() {
  const { displayName, role, loginId, academyName } = useProfile();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t`Settings`}
          subtitle={dotted(displayName, role === "student" ? t`Student` : t`Teacher`)}
        />
      }
    >
      <RowGroup title={t`Account`}>
        <Row icon="person-outline" label={t`Account ID`} value={loginId} />
        <Row icon="school-outline" label={t`Academy`} value={academyName} />
        <ServerRow />
        {role === "teacher" && <PasswordRow />}
        {/* Near the top, since siblings take turns on one phone. */}
        <SignOutRow />
      </RowGroup>
      <RowGroup title={t`This device`}>
        <MicrophoneRow />
        {canAddToHomeScreen && <HomeScreenRow />}
        {canRemind && role === "student" && <ReminderRow />}
      </RowGroup>
      <LanguageRows />
      <ThemeRows />
      <View className="mt-2">
        <RowGroup>
          <DeletionRow />
        </RowGroup>
      </View>
    </Screen>
  );
}
