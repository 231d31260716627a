import { t } from "@lingui/core/macro";
import { useProfile } from "../hooks/use-server";
import { call } from "../services/api";
import { TextField } from "./fields";
import { FormDialog } from "./form-dialog";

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
export function AddressDialog({ onClose }: { onClose(): void }) {
  const { name } = useProfile().academy;
  return (
    <FormDialog
      title={t`Set the public address`}
      initial={{ name, publicUrl: "" }}
      submit={(body) => call("PUT /admin/api/academy", { body })}
      submitLabel={t`Save`}
      fieldFor={{ bad_address: "publicUrl" }}
      onClose={onClose}
    >
      <AddressField />
    </FormDialog>
  );
}
