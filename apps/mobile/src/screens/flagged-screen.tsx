import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { FlaggedCard, KeepAllButton } from "@/components/corrections/flagged-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useFlaggedAnswers } from "@/hooks/use-flagged-answers";
import { useStudentNames } from "@/hooks/use-student-names";

export function FlaggedScreen() {
  const fetched = useFlaggedAnswers();
  const names = useStudentNames();
  // Each new screenful starts at its top, so that none is dismissed unread.
  const [round, setRound] = useState(0);
  const refresh = { onRefresh: fetched.refresh, refreshing: fetched.refreshing };
  return (
    <Screen
      key={round}
      header={<ScreenHeader back title={t`Flagged compositions`} {...refresh} />}
      {...refresh}
    >
      <FetchedView fetched={fetched}>
        {({ total, answers }) =>
          total === 0 ? (
            <EmptyState
              icon="checkmark-done"
              tone="done"
              title={t`No compositions to check`}
              message={t`One that differs from the book appears here as soon as it is written.`}
            />
          ) : (
            <>
              <Text variant="caption">
                {t`These differ from the model answer, but may still be good English.`}
              </Text>
              {answers.map((flagged) => (
                <FlaggedCard
                  key={`${flagged.item.id} ${flagged.answer}`}
                  flagged={flagged}
                  names={names}
                />
              ))}
              {answers.length > 1 && (
                <KeepAllButton answers={answers} onKept={() => setRound(round + 1)} />
              )}
              {total > answers.length && (
                <Text variant="caption" className="text-center">
                  {plural(
                    { more: total - answers.length },
                    { one: "# more follows as you go", other: "# more follow as you go" },
                  )}
                </Text>
              )}
            </>
          )
        }
      </FetchedView>
    </Screen>
  );
}
