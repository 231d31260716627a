import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Banner } from "../../ui/status";

const HOUR_MS = 3_600_000;
/** A daily backup that is this late has failed at least once. */
const STALE_HOURS = 48;

export function BackupAge({ at }: { at: string | null }) {
  const [now] = useState(Date.now);
  if (!at) return <p className="note">{t`No backup has been taken yet.`}</p>;
  const hours = Math.floor((now - Date.parse(at)) / HOUR_MS);
  if (hours < 1) return <p className="note">{t`The last backup is less than an hour old.`}</p>;

  const relative = new Intl.RelativeTimeFormat(i18n.locales);
  if (hours < STALE_HOURS) {
    return <p className="note">{t`Last backup: ${{ age: relative.format(-hours, "hour") }}.`}</p>;
  }
  const age = relative.format(-Math.floor(hours / 24), "day");
  return <Banner tone="warning">{t`Last backup: ${age}. Tell whoever runs the server.`}</Banner>;
}
