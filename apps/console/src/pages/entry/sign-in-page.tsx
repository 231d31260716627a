import { MAX_LOGIN_ID_LENGTH, MAX_PASSWORD_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { call } from "../../services/api";
import { useSession } from "../../services/session";
import { TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Page } from "../../ui/page";
import { LanguageSelect } from "../settings/preference-fields";

export function SignInPage() {
  return (
    <main className="entry">
      <Page title={t`Academy console`} subtitle={t`For the front desk and the director.`}>
        <Form
          initial={{ loginId: "", password: "" }}
          submit={async (body) => {
            useSession.setState(await call("POST /admin/api/login", { body }));
          }}
          submitLabel={t`Sign in`}
        >
          <TextField
            name="loginId"
            label={t`ID`}
            autoComplete="username"
            maxLength={MAX_LOGIN_ID_LENGTH}
            autoFocus
          />
          <TextField
            name="password"
            label={t`Password`}
            type="password"
            autoComplete="current-password"
            maxLength={MAX_PASSWORD_LENGTH}
          />
        </Form>
        <a href="/" className="button plain">{t`Students and teachers: open the app`}</a>
        <LanguageSelect />
      </Page>
    </main>
  );
}
