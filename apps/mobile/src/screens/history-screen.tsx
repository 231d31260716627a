import { t } from "@lingui/core/macro";
import { MistakesCard } from "@/components/history/mistakes-card";
import { PastHomeworkCard } from "@/components/history/past-homework-card";
import { EmptyState } from "@/components/shared/empty-state";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApiPages } from "@/hooks/use-api-pages";

export function HistoryScreen() {
  const past = useApiPages("GET /me/past-homework", { pageSize: 20, saved: true });
  const refresh = { onRefresh: past.refresh, refreshing: past.refreshing };
  return (
    <Screen header={<ScreenHeader back title={t`Past homework`} {...refresh} />} {...refresh}>
      <MistakesCard />
      <FetchedView fetched={past}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="ribbon-outline"
              title={t`Nothing here yet`}
              message={t`Homework that you finish appears here, with its score.`}
            />
          ) : (
            items.map((homework) => <PastHomeworkCard key={homework.id} homework={homework} />)
          )
        }
      </FetchedView>
      <ShowMore label={t`Show earlier`} more={past.more} />
    </Screen>
  );
}
