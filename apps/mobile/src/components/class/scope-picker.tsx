import { t } from "@lingui/core/macro";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useApiPages } from "@/hooks/use-api-pages";
import { useClockStore } from "@/stores/clock-store";
import type { Scope } from "@/types/classes";
import { describeAssignment } from "@/utils/classes/scope-names";

/** Few, so that a planned term does not push last lesson's homework out of sight. */
const UPCOMING_A_PAGE = 3;
const PAST_A_PAGE = 20;

interface ScopePickerProps {
  classId: string;
  scope: Scope;
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

/** The named scopes, then the class's assignments outwards from today. */
export function ScopePicker({ classId, scope, onChoose, onClose }: ScopePickerProps) {
  const clock = useClockStore();
  const params = { id: classId };
  const route = "GET /classes/:id/assignments";
  const upcoming = useApiPages(route, {
    params,
    query: { due: "upcoming" },
    pageSize: UPCOMING_A_PAGE,
  });
  const past = useApiPages(route, { params, query: { due: "past" }, pageSize: PAST_A_PAGE });

  const choice = (value: Scope) => ({
    selected: value === scope,
    onPress: () => {
      onClose();
      onChoose(value);
    },
  });

  function group(title: string, moreLabel: string, { data, more }: typeof past) {
    if (!data?.items.length) return null;
    return (
      <>
        <RowGroup title={title}>
          {data.items.map((assignment) => (
            <Row
              key={assignment.id}
              label={assignment.title}
              detail={describeAssignment(assignment, data.items, clock)}
              {...choice(assignment.id)}
            />
          ))}
        </RowGroup>
        <ShowMore label={moreLabel} more={more} />
      </>
    );
  }

  // Both lists show at once, so that no row moves under a finger.
  const both = {
    data: upcoming.data && past.data,
    error: upcoming.error ?? past.error,
    refreshing: upcoming.refreshing || past.refreshing,
    refresh: () => [upcoming, past].forEach((list) => list.refresh()),
  };
  return (
    <Sheet visible title={t`Choose what to show`} onClose={onClose}>
      <RowGroup>
        <Row icon="today-outline" label={t`Due today`} {...choice("today")} />
        <Row icon="calendar-outline" label={t`Next homework`} {...choice("next")} />
        <Row icon="time-outline" label={t`Overdue`} {...choice("overdue")} />
      </RowGroup>
      <FetchedView fetched={both}>
        {() => (
          <>
            {group(t`From today`, t`Show later`, upcoming)}
            {group(t`Earlier`, t`Show earlier`, past)}
          </>
        )}
      </FetchedView>
    </Sheet>
  );
}
