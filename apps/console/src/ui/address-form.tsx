import { t } from "@lingui/core/macro";
import { useProfile } from "../hooks/use-server";
import { call } from "../services/api";
import { Button } from "./button";
import { TextField } from "./fields";
import { Form } from "./form";

/** Edits `publicUrl`. */
export function AddressField({ optional }: { optional?: boolean }) {
  const { address } = useProfile().academy;
  return (
    <TextField
      name="publicUrl"
      label={t`Public address`}
      hint={
        address
          ? t`Slips show ${address} and its QR code.`
          : t`Where families open the app. Slips show it, with its QR code.`
      }
      placeholder={address ?? "https://"}
      inputMode="url"
      maxLength={300}
      optional={optional}
    />
  );
}

/** For where leaving for Settings would lose passwords that are shown only once. */
export function AddressForm({ onClose }: { onClose(): void }) {
  const { name } = useProfile().academy;
  return (
    <Form
      initial={{ name, publicUrl: "" }}
      submit={(body) => call("PUT /admin/api/academy", { body })}
      submitLabel={t`Save`}
      fieldFor={{ bad_address: "publicUrl" }}
      onDone={onClose}
      otherButtons={<Button variant="plain" onClick={onClose}>{t`Cancel`}</Button>}
    >
      <AddressField />
    </Form>
  );
}
