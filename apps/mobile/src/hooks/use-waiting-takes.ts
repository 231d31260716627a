import { sumOf } from "@english-homework/core";
import { useDraftStore } from "@/stores/draft-store";
import { useHomeworkStore } from "@/stores/homework-store";
import { waitingTakesIn } from "@/stores/waiting-takes";

/** Sentences whose takes are not sent until the student returns and finishes them. */
export function useWaitingTakes() {
  const runs = useDraftStore((drafts) => drafts.runs);
  const homework = useHomeworkStore((state) => state.homework);
  const groups = waitingTakesIn(runs, homework);
  return { groups, count: sumOf(groups, ({ sentences }) => sentences) };
}
