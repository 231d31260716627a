import { useRecordingsStore } from "@/stores/recordings-store";

export const useNewCommentCount = (): number =>
  useRecordingsStore((state) => state.newCommentIds.length);
