import { isCardResponse, isFlaggedWhenWrong } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { activityName, dotted, formatList } from "@/utils/wording";
import type { FeedRow } from "./feed-rows";
import { quoteAnswer } from "./quote-answer";

interface FeedLine {
  icon: IconName;
  tone: Tone;
  what: string;
  detail?: string;
}

function describeBatch(row: FeedRow): FeedLine {
  const sent = row.filter((entry) => entry.kind === "answer");
  const finished = row.filter((entry) => entry.kind === "finished");
  const activities = [...new Set(finished.map((entry) => activityName(entry.activityType)))];
  return {
    icon: "cloud-upload-outline",
    tone: "info",
    what: dotted(
      plural(
        { sent: sent.length },
        { one: "Sent # answer at once", other: "Sent # answers at once" },
      ),
      t`${{ right: sent.filter((entry) => entry.correct).length }} right`,
    ),
    detail:
      finished.length > 0
        ? t`Finished ${{ activity: formatList(activities.reverse()) }}`
        : undefined,
  };
}

/** A speaking score still counts when the server heard no such take, but the teacher is told. */
export function describeFeedRow(row: FeedRow): FeedLine {
  const line = describeWork(row);
  if (!row.some(({ kind, unheard }) => unheard && kind !== "finished")) return line;
  const what = dotted(line.what, t`speaking score not checked`);
  return { ...line, what, icon: "ear-outline", tone: "warning" };
}

function describeWork(row: FeedRow): FeedLine {
  if (row.length > 1) return describeBatch(row);
  const [{ kind, activityType, item, answer, correct, score, practice, accepted }] = row;
  const activity = activityName(activityType);
  if (kind === "finished") {
    return {
      icon: "trophy-outline",
      tone: "accent",
      what: dotted(t`Finished ${activity}`, t`Score ${score}`),
    };
  }
  if (kind === "recording") {
    return {
      icon: "mic-outline",
      tone: "info",
      what: dotted(t`Sent a recording`, t`Score ${score}`),
      detail: item.english,
    };
  }

  // A word that was not known comes round again within the homework itself.
  const repeat = activityType === "vocab" ? t`another try` : t`practice`;
  const isCard = isCardResponse({ activityType, answer });
  const what = (verdict: string) => dotted(activity, verdict, practice && repeat);
  const versus = () =>
    t`${{ answer: quoteAnswer(activityType, answer) }} for “${{ model: item.english }}”`;
  if (accepted) {
    const detail = activityType === "speaking" ? item.english : versus();
    return { icon: "checkmark-done", tone: "done", what: what(t`accepted`), detail };
  }
  if (correct) {
    return {
      icon: "checkmark",
      tone: "done",
      what: what(isCard ? t`knew it` : t`right`),
      detail: item.english,
    };
  }
  if (isCard)
    return { icon: "close", tone: "danger", what: what(t`didn't know`), detail: item.english };
  const detail = versus();
  return isFlaggedWhenWrong(activityType)
    ? { icon: "flag-outline", tone: "warning", what: what(t`flagged`), detail }
    : { icon: "close", tone: "danger", what: what(t`wrong`), detail };
}
