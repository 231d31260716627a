import type { ImportReport, Remark, TableLayout } from "@english-homework/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { refusalOf } from "../../services/api";
import { upload, type FormFields, type Watcher } from "../../services/upload";

export type ImportKind = "roster" | "textbook";

/** Each check sends the file again, so it waits for a pause in typing. */
const PAUSE_MS = 400;

export interface Check {
  layout?: TableLayout | undefined;
  problems: Remark[];
  report?: ImportReport;
}

export function sendImport(kind: ImportKind, form: FormFields, watcher: Watcher) {
  return upload(`POST /admin/api/imports/${kind}`, { form }, watcher);
}

async function check(kind: ImportKind, form: FormFields, signal: AbortSignal): Promise<Check> {
  try {
    const report = await sendImport(kind, { ...form, dryRun: true }, { signal });
    return { layout: report.layout, problems: [], report };
  } catch (error) {
    const particulars = refusalOf(error)?.particulars as Partial<Check> | undefined;
    if (particulars?.problems) return { ...particulars, problems: particulars.problems };
    throw error;
  }
}

/** A query's key is compared as JSON, in which all files look alike. */
const serials = new WeakMap<object, number>();
let lastSerial = 0;
function serialOf(form: FormFields): number {
  if (!serials.has(form)) serials.set(form, ++lastSerial);
  return serials.get(form) ?? 0;
}

/** What importing would do. `form` must be the same object for as long as it says the same. */
export function useCheck(kind: ImportKind, form: FormFields) {
  const [settled, settle] = useState(form);
  useEffect(() => {
    const timer = setTimeout(settle, PAUSE_MS, form);
    return () => clearTimeout(timer);
  }, [form]);
  const query = useQuery({
    queryKey: ["import", kind, serialOf(settled)],
    queryFn: ({ signal }) => check(kind, settled, signal),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  return { query, isCurrent: settled === form && !query.isFetching };
}
