import type { JudgedAnswer } from "@english-homework/core";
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
  return () => Promise.all(made.map(({ id }) => removeJudgement(api, judgement, id)));
}

export async function removeJudgement(api: Api, judgement: Judgement, id: string): Promise<void> {
  try {
    await api.call(`DELETE /${judgement}-answers/:id`, { params: { id } });
  } catch (error) {
    // A colleague, or a try whose reply was lost, has removed it already.
    if (toApiError(error).code !== "not_found") throw error;
  }
}
