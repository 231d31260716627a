import {
  DEFAULT_PAGE_SIZE,
  type Assignment,
  type ClassOverview,
  type ClassSheet,
  type Day,
  type FeedEntry,
  type MissedItem,
  type NewAssignment,
  type PageQuery,
  type StudentReport,
  type Textbook,
} from "@english-homework/core";
import type { Api } from "@/services/api/api";
import type { Scope } from "@/types/classes";

// On the web an id can come from the address bar.
const classPath = (classId: string) => `/classes/${encodeURIComponent(classId)}`;

export const fetchClasses = (api: Api) => api.get<ClassOverview[]>("/classes");

export const fetchSheet = (api: Api, classId: string, scope: Scope) =>
  api.get<ClassSheet>(`${classPath(classId)}/progress`, { params: { scope } });

export const fetchMissed = (api: Api, classId: string, scope: Scope) =>
  api.get<MissedItem[]>(`${classPath(classId)}/missed`, { params: { scope } });

export const fetchFeedPage = (api: Api, classId: string, scope: Scope, page: PageQuery) =>
  api.get<FeedEntry[]>(`${classPath(classId)}/activity`, { params: { scope, ...page } });

export const fetchTextbooks = (api: Api) => api.get<Textbook[]>("/textbooks");

export const postAssignment = (api: Api, assignment: NewAssignment) =>
  api.post<Assignment>("/assignments", assignment);

export const patchDueDate = (api: Api, assignmentId: string, dueDate: Day) =>
  api.patch<Assignment>(`/assignments/${assignmentId}`, { dueDate });

export const deleteAssignment = (api: Api, assignmentId: string) =>
  api.delete(`/assignments/${assignmentId}`);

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
  fetchPages(pageCount, DEFAULT_PAGE_SIZE, (params) =>
    api.get<Assignment[]>(`${classPath(classId)}/assignments`, { params }),
  );

const REPORT_PAGE_SIZE = 10;

export async function fetchReport(api: Api, studentId: string, pageCount: number) {
  const fetchPage = (params: PageQuery) =>
    api.get<StudentReport>(`/students/${encodeURIComponent(studentId)}/report`, { params });
  const first = await fetchPage({ limit: REPORT_PAGE_SIZE });
  const { items, hasMore } = await fetchPages(pageCount, REPORT_PAGE_SIZE, async (page) =>
    page.before ? (await fetchPage(page)).assignments : first.assignments,
  );
  return { ...first, assignments: items, hasMore };
}
