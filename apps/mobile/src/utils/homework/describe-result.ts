import type { StudentProgress, VocabMode } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { dotted } from "@/utils/wording";

const GREAT_SCORE = 80;
const GOOD_SCORE = 50;
/** High praise needs this share of items right too, since near misses alone can score in the 90s. */
const GREAT_SHARE_RIGHT = 0.75;

function praiseFor(score: number, shareRight: number): string {
  if (score < GREAT_SCORE) return score < GOOD_SCORE ? t`Keep practising!` : t`Good effort!`;
  if (shareRight < GREAT_SHARE_RIGHT) return t`So close!`;
  return score === 100 && shareRight === 1 ? t`Perfect!` : t`Great work!`;
}

/** What a finished activity's score means, in words that agree with it and with each other. */
export function describeResult(activity: StudentProgress, vocabMode: VocabMode = "cards") {
  const { activityType, results, itemsTotal: total } = activity;
  const score = activity.score ?? 0;
  const right = results.filter(({ correct }) => correct).length;
  if (activityType === "vocab" && vocabMode === "cards") {
    // Nobody checked these, so they earn no praise for being right.
    return {
      praise: t`All cards done!`,
      tally: t`You said you knew ${right} of ${total} at first`,
    };
  }
  const praise = praiseFor(score, right / total);
  if (activityType === "speaking") return { praise, tally: t`${right} of ${total} well read` };

  const near = results.filter((result) => !result.correct && result.score >= GOOD_SCORE).length;
  const exact = t`${right} of ${total} right the first time`;
  return { praise, tally: dotted(exact, near > 0 && t`${near} nearly right`) };
}
