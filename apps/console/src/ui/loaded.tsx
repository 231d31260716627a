import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { describeFailure } from "../services/failure-wording";
import { Button } from "./button";
import { Banner } from "./status";

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function LoadFailure({ query }: { query: Query<unknown> }) {
  if (query.error == null) return null;
  const retry = (
    <Button busy={query.isFetching} onClick={() => query.refetch()}>
      {t`Try again`}
    </Button>
  );
  return (
    <Banner tone="danger" action={retry}>
      {describeFailure(query.error)}
    </Banner>
  );
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** A query's data, with its loading and error states. Data that can't be refreshed stays on show. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { data, error } = query;
  return (
    <>
      <LoadFailure query={query} />
      {data !== undefined && children(data)}
      {data === undefined && error == null && (
        <div className="empty" role="status" aria-label={t`Loading`}>
          <span className="spinner" />
        </div>
      )}
    </>
  );
}

interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

export function ShowMore({ query }: { query: Pages }) {
  if (!query.hasNextPage) return null;
  return (
    <Button busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
      {t`Show more`}
    </Button>
  );
}
