import { isFlaggedWhenWrong } from "@english-homework/core";
import type { Tone } from "@/constants/theme";
import { feed, roster } from "@/constants/wording/classes";
import { activityNames, dotted } from "@/constants/wording/common";
import type { IconName } from "@/types/icon";
import type { FeedRow } from "./feed-rows";
import { quoteAnswer } from "./quote-answer";

interface FeedLine {
  icon: IconName;
  tone: Tone;
  what: string;
  detail?: string;
}

function describeBatch(row: FeedRow): FeedLine {
  // The answer that finishes an activity comes as one entry, of the kind "finished".
  const sent = row.filter((entry) => entry.kind !== "recording");
  const finished = row.filter((entry) => entry.kind === "finished");
  return {
    icon: "cloud-upload-outline",
    tone: "info",
    what: dotted(
      feed.batch(sent.length),
      feed.batchRight(sent.filter((entry) => entry.correct).length),
    ),
    detail:
      finished.length > 0
        ? feed.finished(
            [...new Set(finished.map((entry) => activityNames[entry.activityType]))]
              .reverse()
              .join(", "),
          )
        : undefined,
  };
}

export function describeFeedRow(row: FeedRow): FeedLine {
  if (row.length > 1) return describeBatch(row);
  const [{ kind, activityType, item, answer, correct, score, practice }] = row;
  const activity = activityNames[activityType];
  if (kind === "finished") {
    return {
      icon: "trophy-outline",
      tone: "accent",
      what: dotted(feed.finished(activity), roster.score(score)),
    };
  }
  if (kind === "recording") {
    return {
      icon: "mic-outline",
      tone: "info",
      what: dotted(feed.recording, roster.score(score)),
      detail: item.english,
    };
  }

  // A word that was not known comes round again within the homework itself.
  const repeat = activityType === "vocab" ? feed.anotherTry : feed.practice;
  const what = (verdict: string) => dotted(activity, verdict, practice && repeat);
  if (correct) {
    return {
      icon: "checkmark",
      tone: "done",
      what: what(activityType === "vocab" ? feed.knew : feed.right),
      detail: item.english,
    };
  }
  if (activityType === "vocab")
    return { icon: "close", tone: "danger", what: what(feed.didNotKnow), detail: item.english };
  const detail = feed.insteadOf(quoteAnswer(activityType, answer), item.english);
  return isFlaggedWhenWrong(activityType)
    ? { icon: "flag-outline", tone: "warning", what: what(feed.flagged), detail }
    : { icon: "close", tone: "danger", what: what(feed.wrong), detail };
}
