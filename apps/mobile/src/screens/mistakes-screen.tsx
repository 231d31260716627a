import { t } from "@lingui/core/macro";
import { useState } from "react";
import { MistakeReview } from "@/components/history/mistake-review";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useMistakes } from "@/hooks/use-mistakes";

export function MistakesScreen() {
  const fetched = useMistakes();
  // Each right answer shortens the server's list, and the review goes on through the one it began with.
  const [mistakes, setMistakes] = useState(fetched.data);
  if (!mistakes?.length && fetched.data?.length) setMistakes(fetched.data);

  if (mistakes?.length) return <MistakeReview mistakes={mistakes} />;
  return (
    <Screen header={<ScreenHeader back title={t`My mistakes`} />}>
      <FetchedView fetched={fetched}>
        {() => <EmptyState icon="checkmark-done" tone="done" title={t`No mistakes to review`} />}
      </FetchedView>
    </Screen>
  );
}
