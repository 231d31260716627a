import type { Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { EmptyState } from "@/components/shared/empty-state";
import { useApi } from "@/hooks/use-fetched";
import { useSession } from "@/hooks/use-session";
import { playback, playbackState } from "@/services/audio/playback";
import { fetchPlaybackUrl } from "@/services/recordings/recording-queries";
import { ReviewCard } from "./review-card";

interface ReviewQueueProps {
  recordings: Recording[];
  playsNext: boolean;
}

/** The recordings that wait. Once one is playing, each further one takes a single tap. */
export function ReviewQueue({ recordings, playsNext }: ReviewQueueProps) {
  const { api } = useSession();
  const recent = useApi("GET /recordings/recent-comments", {
    staleOn: { event: "recording:changed" },
  });
  const [heardId, setHeardId] = useState<string>();
  useEffect(() => playbackState.subscribe(({ key }) => key && setHeardId(key)), []);
  const current = recordings.find(({ id }) => id === heardId) ?? recordings[0];

  function playAfter(position: number): void {
    const next = recordings[position + 1];
    if (!playsNext || !next || recordings[position]?.id !== heardId) return;
    // A failure shows on that card's own button.
    playback.play(next.id, () => fetchPlaybackUrl(api, next.id)).catch(() => {});
  }

  if (!current) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="done"
        title={t`Nothing to review`}
        message={t`Recordings appear here as soon as your students submit them.`}
      />
    );
  }
  return (
    <>
      {recordings.map((recording, position) => (
        <ReviewCard
          key={recording.id}
          recording={recording}
          position={position}
          isLast={position === recordings.length - 1}
          recentComments={(recording === current && recent.data) || []}
          onReviewed={() => playAfter(position)}
        />
      ))}
    </>
  );
}
