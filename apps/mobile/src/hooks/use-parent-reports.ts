import type { ParentReportsQuery } from "@english-homework/core";
import { useEffect } from "react";
import { toApiError } from "@/services/api/api-error";
import { translatorFor } from "@/services/language/languages";
import { printPages, removePrintedPages } from "@/services/printing/print-pages";
import type { UserSession } from "@/services/session/user-session";
import { setParentDraft, useCommentDraftStore } from "@/stores/comment-draft-store";
import type { DayRange } from "@/utils/day-ranges";
import { parentPages } from "@/utils/parent-report/parent-pages";
import { useApi } from "./use-fetched";
import { useSession } from "./use-session";

const ROUTE = "GET /classes/:id/parent-reports";

/** Saves each typed comment under the class and dates for which it was typed. */
async function saveComments({ api, queries }: UserSession): Promise<void> {
  const drafts = Object.entries(useCommentDraftStore.getState().toParents).flatMap(
    ([key, comment]) => (comment === undefined ? [] : { key, comment }),
  );
  if (drafts.length === 0) return;
  for (const { key, comment } of drafts) {
    const [id = "", studentId = "", from = "", to = ""] = key.split("/");
    const saving = { params: { id, studentId }, body: { from, to, comment } };
    await api.call("PUT /classes/:id/parent-reports/:studentId", saving).catch((error: unknown) => {
      // A comment for a child who has left the class has nowhere to go.
      if (toApiError(error).kind !== "noAccess") throw error;
    });
  }
  // The drafts go only once the screen has the saved comments to show in their place.
  await queries.invalidateQueries({ queryKey: [ROUTE] });
  for (const { key, comment } of drafts) {
    if (useCommentDraftStore.getState().toParents[key] === comment) setParentDraft(key, undefined);
  }
}

export function useParentReports(classId: string, query: ParentReportsQuery & DayRange) {
  const session = useSession();
  const { from, to } = query;
  const params = { id: classId };
  const fetched = useApi(ROUTE, { params, query });
  useEffect(() => removePrintedPages, []);
  // What was typed for other dates is out of sight here. If this fails, it stays on the device.
  useEffect(() => void saveComments(session).catch(() => {}), [session, classId, from, to]);

  /** Fetches the figures again, so that no page holds old ones. */
  async function print(studentId: string | undefined, language: string): Promise<void> {
    await saveComments(session);
    const latest = await session.api.call(ROUTE, { params, query: { from, to, studentId } });
    await printPages(parentPages(latest, session.user.academyName, await translatorFor(language)));
  }

  return {
    fetched,
    print,
    save: () => saveComments(session),
    draftKeyOf: (studentId: string) => [classId, studentId, from, to].join("/"),
  };
}
