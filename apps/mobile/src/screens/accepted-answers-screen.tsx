import { groupBy } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { AcceptedCard } from "@/components/corrections/accepted-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useApiPages } from "@/hooks/use-api-pages";

export function AcceptedAnswersScreen() {
  const list = useApiPages("GET /accepted-answers", {});
  const refresh = { onRefresh: list.refresh, refreshing: list.refreshing };
  return (
    <Screen header={<ScreenHeader back title={t`Accepted answers`} {...refresh} />} {...refresh}>
      <FetchedView fetched={list}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t`No accepted answers yet`}
              message={t`When a wrong answer is good English, accept it, and it is listed here.`}
            />
          ) : (
            <>
              <Text variant="caption">{t`These count as right in every class of your academy.`}</Text>
              {[...groupBy(items, ({ identity }) => identity)].map(([identity, [latest]]) => (
                <AcceptedCard key={identity} accepted={latest} />
              ))}
              <ShowMore label={t`Show more`} more={list.more} />
            </>
          )
        }
      </FetchedView>
    </Screen>
  );
}
