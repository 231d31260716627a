import { t } from "@lingui/core/macro";
import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { useFeed } from "@/hooks/use-feed";
import { useStudentNames } from "@/hooks/use-student-names";
import type { Scope } from "@/types/classes";
import { FeedItem } from "./feed-item";

export const ActivityFeed = memo(function ActivityFeed({
  classId,
  scope,
}: {
  classId: string;
  scope: Scope;
}) {
  const names = useStudentNames(classId);
  // Deferred, so that drawing a reply never holds up the students' rows.
  const feed = useDeferredValue(useFeed(classId, scope));
  return (
    <View className="gap-3">
      <FetchedView fetched={feed}>
        {(rows) =>
          rows.length === 0 && !feed.more ? (
            <EmptyState
              icon="pulse-outline"
              title={t`No activity yet`}
              message={t`Answers, finished activities and recordings appear here as they arrive.`}
            />
          ) : (
            <View role="list" className="-mt-2">
              {rows.map((row) => (
                <FeedItem key={row[0].id} row={row} studentName={names[row[0].studentId]} />
              ))}
            </View>
          )
        }
      </FetchedView>
      <ShowMore label={t`Show earlier`} more={feed.more} />
    </View>
  );
});
