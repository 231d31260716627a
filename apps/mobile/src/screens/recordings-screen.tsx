import { t } from "@lingui/core/macro";
import { RecordingCard } from "@/components/recordings/recording-card";
import { UnsentCard } from "@/components/recordings/unsent-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useNewComments } from "@/hooks/use-new-comments";
import { useRecordingList } from "@/hooks/use-recording-list";
import { useSession } from "@/hooks/use-session";
import { useUnsentRecordings } from "@/hooks/use-unsent-recordings";
import { recordingQueueOf } from "@/stores/recording-queue-store";

export function RecordingsScreen() {
  const list = useRecordingList();
  const newIds = useNewComments(list);
  // The server can have a recording whose reply was lost.
  const unsent = useUnsentRecordings().filter(
    ({ id }) => !list.data?.items.some((sent) => sent.id === id),
  );
  const queue = recordingQueueOf(useSession());
  function onRefresh() {
    void queue.flush();
    list.refresh();
  }
  const refresh = { onRefresh, refreshing: list.refreshing };
  const isNew = ({ id }: { id: string }) => newIds.includes(id);

  return (
    <Screen header={<ScreenHeader title={t`My Recordings`} {...refresh} />} {...refresh}>
      {unsent.map((entry) => (
        <UnsentCard key={entry.id} entry={entry} />
      ))}
      <FetchedView fetched={list}>
        {({ items: recordings }) => (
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
            <ShowMore label={t`Show older`} more={list.more} />
          </>
        )}
      </FetchedView>
    </Screen>
  );
}
