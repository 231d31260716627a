import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useProfile } from "../../hooks/use-server";
import { call } from "../../services/api";
import { AddressField } from "../../ui/address-form";
import { TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Page, Section } from "../../ui/page";
import { NewPasswordFields } from "./new-password-fields";
import { LanguageSelect, ThemeSelect } from "./preference-fields";

export function SettingsPage() {
  const { id, timeZone } = useProfile().academy;
  return (
    <Page title={t`Settings`}>
      <div className="narrow stack loose">
        <Section title={t`Academy`}>
          <AcademyForm />
          <p className="note">{t`Time zone: ${timeZone}. The academy's ID in commands: ${id}`}</p>
        </Section>
        <Section title={t`This browser`}>
          <LanguageSelect />
          <ThemeSelect />
        </Section>
        <Section title={t`Your password`}>
          <PasswordForm />
        </Section>
      </div>
    </Page>
  );
}

function AcademyForm() {
  const { name, publicUrl } = useProfile().academy;
  return (
    <Form
      initial={{ name, publicUrl: publicUrl ?? "" }}
      submit={(body) => call("PUT /admin/api/academy", { body }).then(() => t`Saved.`)}
      submitLabel={t`Save`}
      fieldFor={{ bad_name: "name", bad_address: "publicUrl" }}
    >
      <TextField name="name" label={t`Academy's name`} maxLength={MAX_NAME_LENGTH} />
      <AddressField optional />
    </Form>
  );
}

function PasswordForm() {
  const { loginId } = useProfile();
  return (
    <Form
      initial={{ currentPassword: "", password: "", repeated: "" }}
      submit={async ({ currentPassword, password: newPassword }) => {
        await call("POST /admin/api/password", { body: { currentPassword, newPassword } });
        return t`Password changed. Other browsers are signed out.`;
      }}
      submitLabel={t`Change password`}
      fieldFor={{ wrong_password: "currentPassword" }}
      clears
    >
      {/* Tells a password manager whose password this is. */}
      <input hidden readOnly autoComplete="username" value={loginId} />
      <TextField
        name="currentPassword"
        label={t`Current password`}
        type="password"
        autoComplete="current-password"
        maxLength={MAX_PASSWORD_LENGTH}
      />
      <NewPasswordFields label={t`New password`} />
    </Form>
  );
}
