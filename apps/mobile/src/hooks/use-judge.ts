import type { JudgedAnswer, Route } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { judgeAnswer, type Judgement } from "@/services/classes/judge-answer";
import { showFailure, showUndoToast } from "@/stores/toast-store";
import { useSession } from "./use-session";
import { DOUBLE_TAP_MS } from "./use-settled";

const JUDGING = { mutationKey: ["judge"] };
const LISTS_OF_WRONG_ANSWERS: Route[] = [
  "GET /classes/:id/missed",
  "GET /flagged-answers",
  "GET /students/:id/report",
];

/** Accepts an answer or keeps it as wrong, in each assignment where it was given, and offers Undo. */
export function useJudge(judgement: Judgement, answer: JudgedAnswer, assignmentIds: string[]) {
  return useJudgeAll(judgement, [{ answer, assignmentIds }]);
}

export function useJudgeAll(
  judgement: Judgement,
  answers: { answer: JudgedAnswer; assignmentIds: string[] }[],
  onJudged?: () => void,
) {
  const { api, live, queries } = useSession();

  // Live events bring the rest. These lists can't wait their turn behind a busy class's.
  function refetchLists() {
    if (live.state.getState().status !== "live") live.catchUp();
    return queries.invalidateQueries({
      predicate: ({ queryKey }) => LISTS_OF_WRONG_ANSWERS.some((route) => route === queryKey[0]),
    });
  }

  async function judge() {
    const undos = await Promise.all(
      answers.map(({ answer, assignmentIds }) =>
        judgeAnswer(api, judgement, answer, assignmentIds),
      ),
    );
    const undo = () => Promise.all(undos.map((undoOne) => undoOne()));
    const message = judgement === "accepted" ? t`Accepted. Scores are updated.` : t`Kept as wrong`;
    showUndoToast(message, () => undo().finally(() => void refetchLists()));
  }

  // The next answer moves under the finger, where a double tap would judge that one too.
  async function settle() {
    await refetchLists();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  }

  const { mutate, isPending } = useMutation(
    {
      ...JUDGING,
      mutationFn: judge,
      onError: showFailure,
      onSettled: settle,
      networkMode: "always",
      gcTime: 0,
    },
    queries,
  );
  const isAnyPending = useIsMutating(JUDGING, queries) > 0;
  return {
    onPress: () => mutate(undefined, { onSuccess: onJudged }),
    busy: isPending,
    disabled: isAnyPending && !isPending,
  };
}
