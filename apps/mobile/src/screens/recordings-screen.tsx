import { t } from "@lingui/core/macro";
import { RecordingCard } from "@/components/recordings/recording-card";
import { ShowMore } from "@/components/recordings/show-more";
import { UnsentCard } from "@/components/recordings/unsent-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useNewComments } from "@/hooks/use-new-comments";
import { useRecordingList } from "@/hooks/use-recording-list";
import { useUnsentRecordings } from "@/hooks/use-unsent-recordings";

export function RecordingsScreen() {
  const list = useRecordingList();
  const newIds = useNewComments();
  // The server can have a recording whose reply was lost.
  const unsent = useUnsentRecordings().filter(
    ({ id }) => !list.data?.recordings.some((sent) => sent.id === id),
  );
  const refresh = { onRefresh: list.refresh, refreshing: list.refreshing };
  const isNew = ({ id }: { id: string }) => newIds.includes(id);

  return (
    <Screen header={<ScreenHeader title={t`My Recordings`} {...refresh} />} {...refresh}>
      {unsent.map((entry) => (
        <UnsentCard key={entry.id} entry={entry} />
      ))}
      <FetchedView fetched={list}>
        {({ recordings, hasMore }) => (
          <>
            {recordings.length + unsent.length === 0 && (
              <EmptyState
                icon="mic-outline"
                title={t`No recordings yet`}
                message={t`In a speaking activity, tap “Submit to teacher”. Your teacher's comments appear here.`}
              />
            )}
            {[...recordings.filter(isNew), ...recordings.filter((entry) => !isNew(entry))].map(
              (recording) => (
                <RecordingCard key={recording.id} recording={recording} isNew={isNew(recording)} />
              ),
            )}
            {hasMore && <ShowMore />}
          </>
        )}
      </FetchedView>
    </Screen>
  );
}
