import { plural, t } from "@lingui/core/macro";
import { useEffect } from "react";
import { CorrectionRows } from "@/components/corrections/correction-rows";
import { ReviewCard } from "@/components/recordings/review-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SectionTitle } from "@/components/ui/section-title";
import { useRecordingCounts } from "@/hooks/use-recording-counts";
import { useRecordingList } from "@/hooks/use-recording-list";
import { dropCommentDrafts } from "@/stores/comment-draft-store";

export function ReviewScreen() {
  const list = useRecordingList();
  const waiting = useRecordingCounts().submitted;

  // A comment typed for a recording that has since left the queue has nowhere to go.
  const wholeQueue = list.more ? undefined : list.data?.items;
  useEffect(() => {
    if (wholeQueue) dropCommentDrafts((id) => !wholeQueue.some((entry) => entry.id === id));
  }, [wholeQueue]);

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
      <CorrectionRows />
      <SectionTitle title={t`Recordings`} />
      <FetchedView fetched={list}>
        {({ items: recordings }) => (
          <>
            {recordings.length === 0 && (
              <EmptyState
                icon="checkmark-done"
                tone="done"
                title={t`Nothing to review`}
                message={t`Recordings appear here as soon as your students submit them.`}
              />
            )}
            {recordings.map((recording, position) => (
              <ReviewCard key={recording.id} recording={recording} position={position} />
            ))}
            <ShowMore label={t`Show more`} more={list.more} />
          </>
        )}
      </FetchedView>
    </Screen>
  );
}
