import { Pill } from "@/components/ui/pill";
import type { Tone } from "@/constants/theme";
import { recordings } from "@/constants/wording/recordings";
import type { IconName } from "@/types/icon";
import type { Delivery } from "@/types/recordings";

const LOOKS: Record<Delivery["status"], { tone: Tone; icon: IconName }> = {
  sending: { tone: "info", icon: "cloud-upload-outline" },
  notSent: { tone: "warning", icon: "cloud-offline-outline" },
  submitted: { tone: "info", icon: "checkmark" },
  reviewed: { tone: "done", icon: "checkmark-done" },
};

const REFUSED = { tone: "danger", icon: "alert-circle-outline" } as const;

export function DeliveryPill({ status, refusal }: Delivery) {
  return <Pill label={recordings.status[status]} {...(refusal ? REFUSED : LOOKS[status])} />;
}
