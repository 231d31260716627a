import { createUserStore } from "./user-store";

interface CommentDrafts {
  /** By recording. */
  comments: Record<string, string>;
  /** By `classId/studentId/from/to`. */
  toParents: Record<string, string | undefined>;
}

/** What a teacher has typed and not yet saved. */
export const useCommentDraftStore = createUserStore<CommentDrafts>({
  name: "comment-drafts",
  version: 1,
  initial: { comments: {}, toParents: {} },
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

export function setParentDraft(key: string, text: string | undefined): void {
  useCommentDraftStore.setState(({ toParents }) => ({
    toParents: { ...toParents, [key]: text },
  }));
}

export function countCommentDrafts(): number {
  const { comments, toParents } = useCommentDraftStore.getState();
  return [...Object.values(comments), ...Object.values(toParents)].filter((text) => text?.trim())
    .length;
}
