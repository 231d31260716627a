import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { UncountedReason } from "@/types/speaking";

const EXPLANATIONS: Record<UncountedReason, MessageDescriptor> = {
  silent: msg`We didn't hear anything. Speak close to the microphone and try again.`,
  timeout: msg`Checking took too long. That take wasn't counted, so try again.`,
  busy: msg`Lots of students are speaking right now. That take wasn't counted, so try again in a moment.`,
  offline: msg`The connection dropped. That take wasn't counted.`,
  noAccess: msg`No access. This homework may have been withdrawn.`,
  interrupted: msg`The recording was interrupted. That take wasn't counted.`,
  microphone: msg`The microphone didn't work. That take wasn't counted, so try again.`,
  failed: msg`Something went wrong. That take wasn't counted, so try again.`,
};

export const explainUncounted = (reason: UncountedReason) => i18n.t(EXPLANATIONS[reason]);
