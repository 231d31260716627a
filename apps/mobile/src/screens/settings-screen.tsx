import { DeletionRow } from "@/components/settings/deletion-row";
import { MicrophoneRow } from "@/components/settings/microphone-row";
import { SignOutRow } from "@/components/settings/sign-out-row";
import { ThemeRows } from "@/components/settings/theme-rows";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { settings } from "@/constants/wording/account";
import { dotted } from "@/constants/wording/common";
import { useProfile } from "@/hooks/use-session";

export function SettingsScreen() {
  const { displayName, role, loginId, academyName } = useProfile();
  return (
    <Screen
      header={
        <ScreenHeader title={settings.title} subtitle={dotted(displayName, settings.roles[role])} />
      }
    >
      <RowGroup title={settings.account}>
        <Row icon="person-outline" label={settings.id} value={loginId} />
        <Row icon="school-outline" label={settings.academy} value={academyName} />
      </RowGroup>
      <RowGroup title={settings.device}>
        <MicrophoneRow />
      </RowGroup>
      <ThemeRows />
      <RowGroup title={settings.leaving}>
        <SignOutRow />
        <DeletionRow />
      </RowGroup>
    </Screen>
  );
}
