import { useRecordingsStore } from "@/stores/recordings-store";

/** The number on the teacher's Review tab. */
export const useReviewCount = (): number => useRecordingsStore((state) => state.submitted);
