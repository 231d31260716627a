import type { GradebookCell, Outcome } from "@english-homework/core";
import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import type { Tone } from "@/constants/theme";
import { dotted } from "@/utils/wording";

const OUTCOME_NAMES = {
  onTime: msg`On time`,
  late: msg`Late`,
  missed: msg`Unfinished`,
  open: msg`Still open`,
  excused: msg`Excused`,
};

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  onTime: "done",
  late: "warning",
  missed: "danger",
  open: "neutral",
  excused: "info",
};

export const outcomeName = (outcome: Outcome, language = i18n) =>
  language.t(OUTCOME_NAMES[outcome]);

export const isUnfinished = (outcome: Outcome) => outcome === "missed" || outcome === "open";

export const describeCompletion = (completion: number | null) =>
  t`${{ percent: completion ?? 0 }}% done`;

/** `Late`, or `Unfinished · 40% done` */
export function describeOutcome({ outcome, completion }: GradebookCell): string {
  return dotted(outcomeName(outcome), isUnfinished(outcome) && describeCompletion(completion));
}
