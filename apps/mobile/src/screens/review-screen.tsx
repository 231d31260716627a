import type { RecordingStatus } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { ClassSwitch } from "@/components/classes/class-switch";
import { CorrectionRows } from "@/components/corrections/correction-rows";
import { ReviewQueue } from "@/components/recordings/review-queue";
import { SentCard } from "@/components/recordings/sent-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Chip } from "@/components/ui/chip";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useClassChoices } from "@/hooks/use-class-choices";
import { useRecordingCounts } from "@/hooks/use-recording-counts";
import { useRecordingList } from "@/hooks/use-recording-list";
import { dropCommentDrafts } from "@/stores/comment-draft-store";

export function ReviewScreen() {
  const [status, setStatus] = useState<RecordingStatus>("submitted");
  const [chosenClassId, setClassId] = useState("");
  const [playsNext, setPlaysNext] = useState(true);
  const classes = useClassChoices();
  const classId = classes.find(({ id }) => id === chosenClassId)?.id;
  const isQueue = status === "submitted";
  // The queue is oldest first, so that an arrival never moves the comment being typed.
  const list = useRecordingList({ status, classId, order: isQueue ? "oldest" : "newest" });
  const waiting = useRecordingCounts().submitted;

  // A comment typed for a recording that has since left the queue has nowhere to go. A cached
  // list may lack a new arrival, so only one that agrees with the live count is believed.
  const items = list.data?.items;
  const wholeQueue = isQueue && !classId && items?.length === waiting ? items : undefined;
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
      <SegmentedControl<RecordingStatus>
        label={t`Recordings`}
        options={[
          { value: "submitted", label: t`Waiting` },
          { value: "reviewed", label: t`Reviewed` },
        ]}
        value={status}
        onChange={setStatus}
      />
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <ClassSwitch withAll value={classId ?? ""} onChange={setClassId} />
        {isQueue && (
          <Chip
            icon="play-skip-forward-outline"
            label={t`Autoplay next`}
            selected={playsNext}
            onPress={() => setPlaysNext(!playsNext)}
          />
        )}
      </View>
      <FetchedView fetched={list}>
        {({ items: recordings }) => (
          <>
            {isQueue && <ReviewQueue recordings={recordings} playsNext={playsNext} />}
            {!isQueue && recordings.map((each) => <SentCard key={each.id} recording={each} />)}
            {!isQueue && recordings.length === 0 && (
              <EmptyState icon="chatbubble-outline" title={t`Nothing has been reviewed yet`} />
            )}
            <ShowMore label={t`Show more`} more={list.more} />
          </>
        )}
      </FetchedView>
    </Screen>
  );
}
