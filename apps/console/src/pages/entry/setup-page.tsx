import { MAX_LOGIN_ID_LENGTH, MAX_NAME_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Link, useLocation } from "wouter";
import { call } from "../../services/api";
import { useSession } from "../../services/session";
import { SelectField, TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Page } from "../../ui/page";
import { NewPasswordFields } from "../settings/new-password-fields";
import { LanguageSelect } from "../settings/preference-fields";

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const ZONES = [...new Set([timeZone, ...Intl.supportedValuesOf("timeZone")])].sort();

/** Where the link that an empty server prints leads. Its token follows the #, so no log holds it. */
export function SetupPage() {
  const [, navigate] = useLocation();
  const blank = { academyName: "", displayName: "", loginId: "", password: "", repeated: "" };
  return (
    <main className="entry">
      <Page
        title={t`Set up your academy`}
        subtitle={t`This also makes your own account for the console.`}
      >
        <LanguageSelect />
        <Form
          initial={{ ...blank, timeZone }}
          submit={async ({ repeated, ...given }) => {
            const body = { ...given, token: location.hash.slice(1) };
            useSession.setState(await call("POST /admin/api/setup", { body }));
            navigate("/", { replace: true });
          }}
          submitLabel={t`Create the academy`}
          fieldFor={{ bad_time_zone: "timeZone", bad_login_id: "loginId" }}
        >
          <TextField name="academyName" label={t`Academy's name`} maxLength={MAX_NAME_LENGTH} />
          <SelectField
            name="timeZone"
            label={t`Time zone`}
            hint={t`A day's homework ends at midnight there.`}
            choices={ZONES.map((value) => ({ value, label: value.replaceAll("_", " ") }))}
          />
          <TextField name="displayName" label={t`Your name`} maxLength={MAX_NAME_LENGTH} />
          <TextField
            name="loginId"
            label={t`ID`}
            autoComplete="username"
            maxLength={MAX_LOGIN_ID_LENGTH}
          />
          <NewPasswordFields label={t`Password`} />
        </Form>
        <Link href="/" className="button plain">{t`Already set up? Sign in`}</Link>
      </Page>
    </main>
  );
}
