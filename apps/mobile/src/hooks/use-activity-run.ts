import {
  applyAnswer,
  isCounted,
  untouchedProgress,
  type Homework,
  type StudentProgress,
  type Verdict,
} from "@english-homework/core";
import { useRef, useState } from "react";
import {
  changeRun,
  itemAwaitingNext,
  NEW_RUN,
  runKeyOf,
  useDraftStore,
} from "@/stores/draft-store";
import { saveAnswer } from "@/stores/homework-store";
import type { Item, PlayerPlace } from "@/types/homework";
import type { GivenItemAnswer, ItemViewProps } from "@/types/item-view";
import { remainingItemIds, withLast } from "@/utils/homework/item-queue";
import { useSession } from "./use-session";

export interface ActivityRunOptions {
  place: PlayerPlace;
  homework: Homework;
  activity: StudentProgress;
  items: Item[];
}

interface Turn {
  number: number;
  /** Fixed when the turn begins, so that the item stays on show once it is answered. */
  shown?: { itemId: string; position: number; answered?: boolean };
  skipped: string[];
}

/** Walks through an activity's items. `view` is missing once none is left to ask. */
export function useActivityRun({ place, homework, activity, items }: ActivityRunOptions) {
  const session = useSession();
  const runKey = runKeyOf(place);
  const run = useDraftStore((drafts) => drafts.runs[runKey]) ?? NEW_RUN;
  const [turn, setTurn] = useState<Turn>({ number: 0, skipped: [] });
  const [saveFailed, setSaveFailed] = useState(false);
  const [saved, setSaved] = useState<{ turn: number; verdict: Verdict; counted: boolean }>();
  const saving = useRef<{ turn: number; saved: Promise<boolean> }>(undefined);

  const practice = place.practiceItemIds !== undefined;
  const itemIds = items
    .map(({ id }) => id)
    .filter((id) => place.practiceItemIds?.includes(id) ?? true);
  const progress = practice
    ? (run.practice ??
      untouchedProgress(homework, activity.studentId, { ...activity, itemsTotal: itemIds.length }))
    : activity;

  const upNext = remainingItemIds(itemIds, progress, run.putOff).find(
    (id) => !turn.skipped.includes(id),
  );
  const position = progress.itemsDone + turn.skipped.length + 1;
  const awaiting = itemAwaitingNext(run, progress);
  const returnedTo = awaiting
    ? { itemId: awaiting, position: position - 1, answered: true }
    : undefined;
  const shown: Turn["shown"] =
    turn.shown ?? returnedTo ?? (upNext === undefined ? undefined : { itemId: upNext, position });
  if (shown !== turn.shown) setTurn({ ...turn, shown });
  const item = items.find(({ id }) => id === shown?.itemId);

  // The answer itself is safe by now. Losing these costs only the order of what is left.
  const note = (change: Parameters<typeof changeRun>[1]) =>
    void changeRun(runKey, change).catch(console.warn);

  async function store(item: Item, given: GivenItemAnswer): Promise<boolean> {
    const scored = await saveAnswer(session, place, item, given).catch(() => undefined);
    setSaveFailed(!scored);
    if (!scored) saving.current = undefined;
    if (!scored || session.closed.aborted) return false;
    setSaved({ turn: turn.number, verdict: scored, counted: isCounted(progress, item.id) });
    const deadline = { dueDate: homework.dueDate, timeZone: session.user.timeZone };
    if (practice) note(() => ({ practice: applyAnswer(progress, scored, deadline) }));
    if (place.activityType === "vocab" && !scored.correct)
      note(({ putOff }) => ({ putOff: withLast(putOff, item.id) }));
    return true;
  }

  function endTurn(skipped: string[]) {
    setSaveFailed(false);
    setTurn((now) => (now.number === turn.number ? { number: now.number + 1, skipped } : now));
  }

  const answered = saved?.turn === turn.number ? saved : undefined;
  const result = answered?.counted && progress.results.find(({ itemId }) => itemId === item?.id);

  const view: ItemViewProps<Item> | undefined = item && {
    assignmentId: place.assignmentId,
    item,
    practice,
    verdict: result || answered?.verdict,
    draft: run.items[item.id] ?? {},
    async saveDraft(patch) {
      // A late reply must not write into the next user's drafts.
      if (session.closed.aborted) return;
      await changeRun(runKey, ({ items }) => ({
        items: { ...items, [item.id]: { ...items[item.id], ...patch } },
      }));
    },
    async save(given) {
      if (shown?.answered) return true;
      if (saving.current?.turn !== turn.number)
        saving.current = { turn: turn.number, saved: store(item, given) };
      return saving.current.saved;
    },
    next() {
      note(({ items }) => ({ items: { ...items, [item.id]: {} } }));
      endTurn(turn.skipped);
    },
    skip() {
      note(({ putOff }) => ({ putOff: withLast(putOff, item.id) }));
      endTurn([...turn.skipped, item.id]);
    },
  };

  return { view, turn: turn.number, position: shown?.position ?? position, progress, saveFailed };
}
