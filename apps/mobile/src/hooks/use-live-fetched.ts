import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { throttle } from "throttle-debounce";
import type { Api } from "@/services/api/api";
import { onCaughtUp } from "@/stores/classes-store";
import { stopAll } from "@/utils/stop-all";
import { useFetched, type Fetched } from "./use-fetched";
import { useSession } from "./use-session";

/** The first answer is fetched at once, and those on its heels together, this often. */
const REFETCH_MS = 1000;

/** Whose answers make the data out of date. With neither, only changes to the classes do. */
interface Subject {
  classId?: string;
  studentId?: string;
}

interface LiveFetched<T> extends Fetched<T> {
  showMore: () => void;
}

/**
 * A route of the teacher's that stays current while its screen is in view. `load` is told how many
 * pages are wanted, which `showMore` raises.
 */
export function useLiveFetched<T>(
  key: string,
  { classId, studentId }: Subject,
  load: (api: Api, pageCount: number) => Promise<T>,
): LiveFetched<T> {
  const { live } = useSession();
  const pageCount = useRef(1);
  const fetched = useFetched(key, (api) => load(api, pageCount.current));
  const { refetch, refresh } = fetched;

  useFocusEffect(
    useCallback(() => {
      const refetchSoon = throttle(REFETCH_MS, () => void refetch());
      return stopAll(
        live.on("progress:updated", (event) => {
          if (event.classId === classId || event.studentId === studentId) refetchSoon();
        }),
        live.on("recording:changed", (event) => {
          if (event.classId === classId) refetchSoon();
        }),
        onCaughtUp(refetchSoon),
        () => refetchSoon.cancel(),
      );
    }, [live, refetch, classId, studentId]),
  );

  function showMore() {
    pageCount.current += 1;
    refresh();
  }

  return { ...fetched, showMore };
}
