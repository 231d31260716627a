import type { AcceptedAnswer, JudgedAnswer } from "@english-homework/core";
import type { Api } from "@/services/api/api";
import { toApiError } from "@/services/api/api-error";

export type Judgement = "accepted" | "kept";

/** Resolves with what undoes it. Both can be repeated after a failure. */
export async function judgeAnswer(
  api: Api,
  judgement: Judgement,
  body: JudgedAnswer,
  assignmentIds: string[],
): Promise<() => Promise<unknown>> {
  const made = await Promise.all(
    assignmentIds.map((id) =>
      api.call(`POST /assignments/:id/${judgement}-answers`, { params: { id }, body }),
    ),
  );
  const undo = ({ id }: { id: string }) =>
    unlessGone(api.call(`DELETE /${judgement}-answers/:id`, { params: { id } }));
  return () => Promise.all(made.map(undo));
}

/** From every assignment in which it was accepted. */
export function removeAcceptedAnswer(api: Api, { activityType, item, answer }: AcceptedAnswer) {
  const body = { activityType, itemId: item.id, answer };
  return api.call("POST /accepted-answers/remove", { body });
}

async function unlessGone(removal: Promise<unknown>): Promise<void> {
  try {
    await removal;
  } catch (error) {
    // A colleague, or a try whose reply was lost, has removed it already.
    if (toApiError(error).code !== "not_found") throw error;
  }
}
