import type { FeedEntry } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { memo, useDeferredValue, useRef } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Button } from "@/components/ui/button";
import { useLiveFetched } from "@/hooks/use-live-fetched";
import { useStudentNames } from "@/hooks/use-student-names";
import { loadFeed } from "@/services/classes/feed-loader";
import { fetchFeedPage } from "@/services/classes/teacher-api";
import type { Scope } from "@/types/classes";
import { feedRowsOf } from "@/utils/classes/feed-rows";
import { FeedItem } from "./feed-item";

const ROWS_AT_A_TIME = 20;

/** Key it by the assignments on show and their students: it reuses the entries it has fetched. */
export const ActivityFeed = memo(function ActivityFeed({
  classId,
  scope,
}: {
  classId: string;
  scope: Scope;
}) {
  const names = useStudentNames(classId);
  const known = useRef<FeedEntry[]>([]);
  const latest = useLiveFetched(scope, { classId }, async (api, pageCount) => {
    const loaded = await loadFeed(
      (page) => fetchFeedPage(api, classId, scope, page),
      known.current,
      pageCount * ROWS_AT_A_TIME,
    );
    known.current = loaded.entries;
    return loaded;
  });
  // Deferred, so that drawing a reply never holds up the students' rows.
  const fetched = useDeferredValue(latest);
  return (
    <View className="gap-3">
      <FetchedView fetched={fetched}>
        {({ entries, hasMore }) => (
          <>
            {entries.length === 0 ? (
              <EmptyState
                icon="pulse-outline"
                title={t`No activity yet`}
                message={t`Answers, finished activities and recordings appear here as they arrive.`}
              />
            ) : (
              <View role="list" className="-mt-2">
                {feedRowsOf(entries).map((row) => (
                  <FeedItem key={row[0].id} row={row} studentName={names[row[0].studentId]} />
                ))}
              </View>
            )}
            {hasMore && (
              <Button
                variant="plain"
                label={t`Show earlier`}
                busy={fetched.refreshing}
                onPress={fetched.showMore}
              />
            )}
          </>
        )}
      </FetchedView>
    </View>
  );
});
