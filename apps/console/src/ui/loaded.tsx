import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { describeFailure } from "../services/failure-wording";
import { Button } from "./button";
import { Banner } from "./status";

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's data, with its loading and error states. Data that can't be refreshed stays on show. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { data, error, isFetching } = query;
  const retry = (
    <Button busy={isFetching} onClick={() => query.refetch()}>
      {t`Try again`}
    </Button>
  );
  return (
    <>
      {error != null && (
        <Banner tone="danger" action={retry}>
          {describeFailure(error)}
        </Banner>
      )}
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
