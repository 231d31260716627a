import type { ParentReport, ParentReportsQuery } from "@english-homework/core";
import { useEffect } from "react";
import { translatorFor } from "@/services/language/languages";
import { printPages, removePrintedPages } from "@/services/printing/print-pages";
import { setParentDraft, useCommentDraftStore } from "@/stores/comment-draft-store";
import type { DayRange } from "@/utils/day-ranges";
import { parentPages } from "@/utils/parent-report/parent-pages";
import { useApi } from "./use-fetched";
import { useSession } from "./use-session";

const ROUTE = "GET /classes/:id/parent-reports";

export function useParentReports(classId: string, query: ParentReportsQuery & DayRange) {
  const { api, queries, user } = useSession();
  const params = { id: classId };
  const fetched = useApi(ROUTE, { params, query });
  useEffect(() => removePrintedPages, []);

  async function saveDraftOf({ student: { id: studentId } }: ParentReport): Promise<void> {
    const comment = useCommentDraftStore.getState().toParents[studentId];
    if (comment === undefined) return;
    await api.call("PUT /classes/:id/parent-reports/:studentId", {
      params: { ...params, studentId },
      body: { from: query.from, to: query.to, comment },
    });
  }

  /** The drafts go only once the screen has the saved comments to show in their place. */
  async function saveComments(reports: ParentReport[]): Promise<void> {
    const sent = useCommentDraftStore.getState().toParents;
    await Promise.all(reports.map(saveDraftOf));
    await queries.invalidateQueries({ queryKey: [ROUTE] }, { throwOnError: true });
    for (const { student } of reports) {
      const isUnchanged =
        useCommentDraftStore.getState().toParents[student.id] === sent[student.id];
      if (isUnchanged) setParentDraft(student.id, undefined);
    }
  }

  /** Fetches the figures again, so that no page holds old ones. */
  async function print(reports: ParentReport[], language: string): Promise<void> {
    await saveComments(reports);
    const studentId = reports.length === 1 ? reports[0]?.student.id : undefined;
    const latest = await api.call(ROUTE, { params, query: { ...query, studentId } });
    await printPages(parentPages(latest, user.academyName, await translatorFor(language)));
  }

  return { fetched, saveComments, print };
}
