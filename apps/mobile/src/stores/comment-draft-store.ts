import { createUserStore } from "./user-store";

/** What a teacher has typed and not yet saved, by recording. */
export const useCommentDraftStore = createUserStore<{ comments: Record<string, string> }>({
  name: "comment-drafts",
  version: 1,
  initial: { comments: {} },
  draft: { whole: [] },
});

export function setCommentDraft(recordingId: string, text: string): void {
  useCommentDraftStore.setState(({ comments }) => ({
    comments: { ...comments, [recordingId]: text },
  }));
}

export function dropCommentDrafts(isDropped: (recordingId: string) => boolean): void {
  useCommentDraftStore.setState(({ comments }) => ({
    comments: Object.fromEntries(Object.entries(comments).filter(([id]) => !isDropped(id))),
  }));
}

export const countCommentDrafts = (): number =>
  Object.values(useCommentDraftStore.getState().comments).filter((text) => text.trim()).length;
