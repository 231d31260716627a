import { ReviewCard } from "@/components/recordings/review-card";
import { ShowMore } from "@/components/recordings/show-more";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { review } from "@/constants/wording/recordings";
import { useRecordingList } from "@/hooks/use-recording-list";
import { useReviewCount } from "@/hooks/use-review-count";

export function ReviewScreen() {
  const list = useRecordingList();
  const waiting = useReviewCount();
  const refresh = { onRefresh: list.refresh, refreshing: list.refreshing };
  const subtitle = waiting > 0 ? review.waiting(waiting) : undefined;

  return (
    <Screen
      header={<ScreenHeader title={review.title} subtitle={subtitle} {...refresh} />}
      {...refresh}
    >
      <FetchedView fetched={list}>
        {({ recordings, hasMore }) => (
          <>
            {recordings.length === 0 && !hasMore && (
              <EmptyState icon="checkmark-done" tone="done" {...review.empty} />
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
