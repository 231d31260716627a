import { t } from "@lingui/core/macro";
import { memo, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Button } from "@/components/ui/button";
import { useApi } from "@/hooks/use-fetched";
import { useStudentNames } from "@/hooks/use-student-names";
import type { Scope } from "@/types/classes";
import { MissedCard } from "./missed-card";

const CARDS_AT_A_TIME = 8;

export const MostMissed = memo(function MostMissed({
  classId,
  scope,
}: {
  classId: string;
  scope: Scope;
}) {
  const names = useStudentNames(classId);
  const [shownCount, setShownCount] = useState(CARDS_AT_A_TIME);
  // Deferred, so that drawing a reply never holds up the students' rows.
  const fetched = useDeferredValue(
    useApi("GET /classes/:id/missed", {
      params: { id: classId },
      query: { scope },
      staleOn: { classId },
    }),
  );
  return (
    <View className="gap-3">
      <FetchedView fetched={fetched}>
        {(entries) => (
          <>
            {entries.length === 0 && (
              <EmptyState
                icon="sparkles-outline"
                title={t`Nothing missed yet`}
                message={t`Wrong answers appear here as they arrive, worst first.`}
              />
            )}
            {entries.slice(0, shownCount).map((entry) => (
              <MissedCard
                key={`${entry.activityType} ${entry.item.id}`}
                entry={entry}
                names={names}
              />
            ))}
            {entries.length > shownCount && (
              <Button
                variant="plain"
                label={t`Show more`}
                onPress={() => setShownCount(shownCount + CARDS_AT_A_TIME)}
              />
            )}
          </>
        )}
      </FetchedView>
    </View>
  );
});
