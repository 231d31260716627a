import type { Slip } from "@english-homework/core/slips";
import { plural, t } from "@lingui/core/macro";
import { useEffect, useState, type ReactNode } from "react";
import { useProfile } from "../hooks/use-server";
import { discardSlips, printSlips } from "../services/print-slips";
import { AddressDialog } from "./address-form";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { FormFooter } from "./form-footer";
import { Banner } from "./status";

interface SlipsDialogProps {
  slips: Slip[];
  onClose(): void;
  otherButtons?: ReactNode;
}

/** New passwords, shown this once, and ready to print. */
export function SlipsDialog({ slips, onClose, otherButtons }: SlipsDialogProps) {
  const { academy } = useProfile();
  const [isAddressing, setAddressing] = useState(false);
  useEffect(() => discardSlips, []);
  if (isAddressing) return <AddressDialog onClose={() => setAddressing(false)} />;
  const count = slips.length;
  return (
    <Dialog title={plural(count, { one: "New password", other: "# new passwords" })}>
      <p className="secondary">{t`Passwords are shown only this once. Print them before you close this.`}</p>
      <div
        className="scrolling"
        role="group"
        data-unsaved
        aria-label={t`Sign-in slips`}
        tabIndex={0}
      >
        {slips.map(({ name, loginId, password }) => (
          <div key={loginId} className="slip">
            <h3>{name}</h3>
            <dl>
              <dt>{t`ID`}</dt>
              <dd>{loginId}</dd>
              <dt>{t`Password`}</dt>
              <dd data-testid="password">{password}</dd>
            </dl>
          </div>
        ))}
      </div>
      {!academy.address && (
        <Banner action={<Button onClick={() => setAddressing(true)}>{t`Set it now`}</Button>}>
          {t`Slips show no address or QR code until you set the public address.`}
        </Banner>
      )}
      <FormFooter>
        <Button variant="plain" onClick={onClose}>{t`Close`}</Button>
        {otherButtons}
        <Button variant="primary" icon="print-outline" onClick={() => printSlips(academy, slips)}>
          {t`Print`}
        </Button>
      </FormFooter>
    </Dialog>
  );
}
