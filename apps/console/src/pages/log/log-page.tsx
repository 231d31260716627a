import { t } from "@lingui/core/macro";
import { usePages, useProfile } from "../../hooks/use-server";
import { call } from "../../services/api";
import { dotted, formatMoment } from "../../services/wording";
import { Loaded, ShowMore } from "../../ui/loaded";
import { Empty, Page } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { describeAuthor, describeEntry } from "./entry-wording";

export function LogPage() {
  return (
    <Page title={t`Log`} subtitle={t`Every change made here or by command, newest first.`}>
      <LogEntries />
    </Page>
  );
}

/** The academy's entries, or those about one person. */
export function LogEntries({ personId }: { personId?: string }) {
  const { timeZone } = useProfile().academy;
  const query = usePages(
    ["log", personId],
    (before) => call("GET /admin/api/log", { query: { before, personId } }),
    (entries) => entries,
  );
  return (
    <Loaded query={query}>
      {({ entries }) =>
        entries.length === 0 ? (
          <Empty icon="time-outline">{t`No changes yet.`}</Empty>
        ) : (
          <>
            <Rows>
              {entries.map((entry) => (
                <Row
                  key={entry.id}
                  title={describeEntry(entry)}
                  detail={dotted(formatMoment(entry.at, timeZone), describeAuthor(entry))}
                  href={entry.person && !personId ? `/people/${entry.person.id}` : undefined}
                />
              ))}
            </Rows>
            <ShowMore query={query} />
          </>
        )
      }
    </Loaded>
  );
}
