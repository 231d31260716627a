import type { Attempt, ItemResult, Verdict } from "@english-homework/core";
import type { Take } from "./speaking";

/** What is kept of an unfinished item across a restart. */
export interface ItemDraft {
  /** Dictation plays used. */
  plays?: number;
  /** What is in the answer fields. */
  typed?: string[];
  /** Speaking takes so far. */
  takes?: Take[];
}

export type GivenItemAnswer = Pick<Attempt, "answer" | "recognisedText" | "takes" | "recordedAt">;

/** What the player gives the view of one item. The view is mounted anew for each turn. */
export interface ItemViewProps<Item> {
  assignmentId: string;
  item: Item;
  /** Practice leaves the recorded score as it is. */
  practice: boolean;
  draft: ItemDraft;
  saveDraft: (patch: ItemDraft) => Promise<void>;
  /** True once the answer is on disk. A second call makes no second attempt. */
  save: (given: GivenItemAnswer) => Promise<boolean>;
  /** The saved answer's mark. It follows the server's, so a teacher's correction shows at once. */
  verdict?: Verdict & Pick<ItemResult, "accepted">;
  next: () => void;
  /** Moves on and leaves the item not done. */
  skip: () => void;
}
