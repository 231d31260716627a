import type {
  ActivityType,
  Attempt,
  HomeworkDetail,
  Sentence,
  Verdict,
  VocabWord,
} from "@english-homework/core";

export type Item = Sentence | VocabWord;
export type HomeworkItems = Pick<HomeworkDetail, "sentences" | "words" | "keyVersion">;

export interface ActivityKey {
  assignmentId: string;
  activityType: ActivityType;
}

/** Where the student is in the player. */
export interface PlayerPlace extends ActivityKey {
  /** Given for practice, which leaves the recorded score as it is. */
  practiceItemIds?: string[];
}

/** An answer that the server has not acknowledged, with the score that the app gave it. */
export interface UnsentAnswer extends Verdict {
  attempt: Attempt;
  /** The stretch of the app's clock that dated it. Release 0.1.0 used the phone's clock, and gave none. */
  stretch?: string;
}

/** An answer that the server rejected for good. */
export interface SetAsideAnswer extends UnsentAnswer {
  /** A code, which `explainSetAside` words. */
  reason: string;
}
