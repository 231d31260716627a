import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { Pill } from "@/components/ui/pill";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import type { Delivery } from "@/types/recordings";

const LOOKS: Record<Delivery["status"], { tone: Tone; icon: IconName }> = {
  sending: { tone: "info", icon: "cloud-upload-outline" },
  notSent: { tone: "warning", icon: "cloud-offline-outline" },
  submitted: { tone: "info", icon: "checkmark" },
  reviewed: { tone: "done", icon: "checkmark-done" },
};

const NAMES = {
  sending: msg`Sending…`,
  notSent: msg`Not sent`,
  submitted: msg`Submitted`,
  reviewed: msg`Reviewed`,
};

const REFUSED = { tone: "danger", icon: "alert-circle-outline" } as const;

export function DeliveryPill({ status, refusal }: Delivery) {
  return <Pill label={i18n.t(NAMES[status])} {...(refusal ? REFUSED : LOOKS[status])} />;
}
