import {
  DEFAULT_PAGE_SIZE,
  type Day,
  type NewAssignment,
  type PageQuery,
} from "@english-homework/core";
import type { Api } from "@/services/api/api";
import type { Scope } from "@/types/classes";

export const fetchClasses = (api: Api) => api.call("GET /classes");

export const fetchClassProgress = (api: Api, classId: string, scope: Scope) =>
  api.call("GET /classes/:id/progress", { params: { id: classId }, query: { scope } });

export const fetchMissed = (api: Api, classId: string, scope: Scope) =>
  api.call("GET /classes/:id/missed", { params: { id: classId }, query: { scope } });

export const fetchFeedPage = (api: Api, classId: string, scope: Scope, page: PageQuery) =>
  api.call("GET /classes/:id/activity", { params: { id: classId }, query: { scope, ...page } });

export const fetchTextbooks = (api: Api) => api.call("GET /textbooks");

export const postAssignment = (api: Api, assignment: NewAssignment) =>
  api.call("POST /assignments", { body: assignment });

export const patchDueDate = (api: Api, assignmentId: string, dueDate: Day) =>
  api.call("PATCH /assignments/:id", { params: { id: assignmentId }, body: { dueDate } });

export const deleteAssignment = (api: Api, assignmentId: string) =>
  api.call("DELETE /assignments/:id", { params: { id: assignmentId } });

/** The first `pageCount` pages of a list, and whether it may go on. */
async function fetchPages<Item extends { id: string }>(
  pageCount: number,
  limit: number,
  fetchPage: (page: PageQuery) => Promise<Item[]>,
) {
  const items: Item[] = [];
  for (let fetched = 0; fetched < pageCount; fetched++) {
    const page = await fetchPage({ limit, before: items.at(-1)?.id });
    items.push(...page);
    if (page.length < limit) return { items, hasMore: false };
  }
  return { items, hasMore: true };
}

export const fetchClassAssignments = (api: Api, classId: string, pageCount: number) =>
  fetchPages(pageCount, DEFAULT_PAGE_SIZE, (query) =>
    api.call("GET /classes/:id/assignments", { params: { id: classId }, query }),
  );

const REPORT_PAGE_SIZE = 10;

export async function fetchReport(api: Api, studentId: string, pageCount: number) {
  const fetchPage = (query: PageQuery) =>
    api.call("GET /students/:id/report", { params: { id: studentId }, query });
  const first = await fetchPage({ limit: REPORT_PAGE_SIZE });
  const { items, hasMore } = await fetchPages(pageCount, REPORT_PAGE_SIZE, async (page) =>
    page.before ? (await fetchPage(page)).assignments : first.assignments,
  );
  return { ...first, assignments: items, hasMore };
}
