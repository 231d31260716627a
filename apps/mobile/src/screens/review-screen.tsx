import { plural, t } from "@lingui/core/macro";
import { ReviewCard } from "@/components/recordings/review-card";
import { ShowMore } from "@/components/recordings/show-more";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useRecordingList } from "@/hooks/use-recording-list";
import { useReviewCount } from "@/hooks/use-review-count";

export function ReviewScreen() {
  const list = useRecordingList();
  const waiting = useReviewCount();
  const refresh = { onRefresh: list.refresh, refreshing: list.refreshing };
  const subtitle =
    waiting > 0
      ? plural(
          { recordings: waiting },
          { one: "# recording waiting", other: "# recordings waiting" },
        )
      : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t`Review Queue`} subtitle={subtitle} {...refresh} />}
      {...refresh}
    >
      <FetchedView fetched={list}>
        {({ recordings, hasMore }) => (
          <>
            {recordings.length === 0 && !hasMore && (
              <EmptyState
                icon="checkmark-done"
                tone="done"
                title={t`Nothing to review`}
                message={t`Recordings appear here as soon as your students submit them.`}
              />
            )}
            {hasMore && <ShowMore />}
            {/* Oldest first, so that an arrival never moves the comment being typed. */}
            {[...recordings].reverse().map((recording, position) => (
              <ReviewCard key={recording.id} recording={recording} position={position} />
            ))}
          </>
        )}
      </FetchedView>
    </Screen>
  );
}
