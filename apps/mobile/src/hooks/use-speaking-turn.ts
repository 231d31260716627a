import {
  scoreSpeaking,
  scoreTake,
  SPEAKING_TAKES,
  speakingAnswer,
  type Sentence,
} from "@english-homework/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { haptics } from "@/services/haptics";
import { prepareRecogniser } from "@/services/speaking/recognise";
import { removeTakeAudio } from "@/services/speaking/take-audio";
import { requestMicrophoneOnce } from "@/stores/microphone-store";
import { showFailure } from "@/stores/toast-store";
import type { ItemViewProps } from "@/types/item-view";
import type { Take } from "@/types/speaking";
import { recordedAtOf } from "@/utils/recorded-at";
import { assignmentTakesPrefix } from "@/utils/take-names";
import { useSession } from "./use-session";
import { useTakeRecorder } from "./use-take-recorder";

const textsOf = (takes: Take[]) => takes.map((take) => take.recognisedText);

/**
 * The rules of one speaking item: five takes, and one attempt that lists them all. It is saved on
 * Next, at the fifth take, or on leaving after a take that passed or was submitted.
 */
export function useSpeakingTurn(view: ItemViewProps<Sentence>) {
  const { assignmentId, item, draft, saveDraft, save, next } = view;
  const { user, api } = useSession();
  const navigation = useNavigation();
  const takes = draft.takes ?? [];
  const { bestTakeIndex, correct: passed } = scoreSpeaking(item.english, textsOf(takes));
  /** Once the item is over: whether its attempt is on disk. */
  const ended = useRef<Promise<boolean>>(undefined);

  function saveAttempt(all: Take[]) {
    const answer = speakingAnswer(item.english, textsOf(all));
    const best = all.find((take) => take.recognisedText === answer.answer);
    return save({ ...answer, recordedAt: recordedAtOf(best) });
  }

  const onLeaving = useEffectEvent(() => {
    // The fifth take has saved its attempt, and waits for Next so that one can still be submitted.
    if (ended.current || takes.length === SPEAKING_TAKES) return;
    if (passed || takes.some((take) => take.submitted)) ended.current = saveAttempt(takes);
  });
  useEffect(() => navigation.addListener("beforeRemove", () => onLeaving()), [navigation]);

  // Until its attempt is saved, an item keeps its takes for the student's return.
  const clearAway = useEffectEvent(async () => {
    if (!(await ended.current)) return;
    await saveDraft({ takes: undefined });
    await removeTakeAudio(user.id, takes);
  });
  useEffect(() => {
    void requestMicrophoneOnce();
    prepareRecogniser(api);
    return () => void clearAway().catch(console.warn);
  }, [api]);

  const recorder = useTakeRecorder(item.id, assignmentTakesPrefix(assignmentId), async (take) => {
    const all = [...takes, take];
    await saveDraft({ takes: all }).catch(showFailure);
    haptics[scoreTake(item.english, take.recognisedText).correct ? "success" : "error"]();
    if (all.length >= SPEAKING_TAKES) await saveAttempt(all);
  });

  function noteSubmitted({ id }: Take) {
    const noted = takes.map((take) => (take.id === id ? { ...take, submitted: true } : take));
    saveDraft({ takes: noted }).catch(console.warn);
  }

  async function finish() {
    ended.current = saveAttempt(takes);
    if (await ended.current) next();
    else ended.current = undefined;
  }

  return { takes, bestTakeIndex, passed, recorder, noteSubmitted, finish: () => void finish() };
}
