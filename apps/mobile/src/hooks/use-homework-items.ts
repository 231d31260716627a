import { homeworkServices, itemsKeyOf } from "@/stores/homework-store";
import { useFetched } from "./use-fetched";
import { useSession } from "./use-session";

/** An assignment's words and sentences, from the device if they are downloaded. */
export function useHomeworkItems(assignmentId: string) {
  const { downloads } = homeworkServices(useSession());
  return useFetched(itemsKeyOf(assignmentId), () => downloads.open(assignmentId));
}
