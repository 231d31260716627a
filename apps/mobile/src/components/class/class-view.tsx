import { useState } from "react";
import { LinkPill } from "@/components/classes/link-pill";
import { OlderDayBanner } from "@/components/classes/older-day-banner";
import { FetchedView } from "@/components/shared/fetched-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useRefresh } from "@/hooks/use-refresh";
import { useScopeFigures } from "@/hooks/use-scope-figures";
import { useSession } from "@/hooks/use-session";
import { refreshClasses } from "@/stores/classes-store";
import { useClockStore } from "@/stores/clock-store";
import type { LiveClass, Scope } from "@/types/classes";
import { nameScope } from "@/utils/classes/scope-names";
import { hasWork, summariseClass, summariseStudents } from "@/utils/classes/student-summary";
import { ActivityFeed } from "./activity-feed";
import { ClassOptions } from "./class-options";
import { ClassPanels, usePanelChoice } from "./class-panels";
import { EmptyScope } from "./empty-scope";
import { MostMissed } from "./most-missed";
import { ScopePicker } from "./scope-picker";
import { ScopeSummary } from "./scope-summary";
import { StudentList, type Arrangement } from "./student-list";

interface ClassViewProps {
  liveClass: LiveClass;
  scope: Scope;
  /** With no scope, the screen goes back to what the class's card shows. */
  onScope: (scope?: Scope) => void;
}

export function ClassView({ liveClass, scope, onScope }: ClassViewProps) {
  const { id: classId, name, students } = liveClass;
  const figures = useScopeFigures(liveClass, scope);
  const today = useClockStore((clock) => clock.today);
  const { queries } = useSession();
  const { refresh, refreshing } = useRefresh(() =>
    Promise.all([refreshClasses(), queries.invalidateQueries()]),
  );
  const [arrangement, setArrangement] = useState<Arrangement>({ sort: "leastDone" });
  const [choosingScope, setChoosingScope] = useState(false);
  const panelChoice = usePanelChoice();

  const { title, detail } = nameScope(scope, today, figures.data?.assignments);
  const everyone = figures.data ? summariseStudents(students, figures.data) : [];
  // The homework at hand lists the whole class, so that every report is in reach.
  const summaries =
    scope === "today" || scope === "next"
      ? everyone
      : everyone.filter((one) => hasWork(one) || (one.excused && scope !== "overdue"));
  const summary = summariseClass(summaries);

  const header = (
    <ScreenHeader
      back
      title={name}
      onRefresh={refresh}
      refreshing={refreshing}
      pill={<LinkPill staleSince={figures.staleSince} />}
      actions={
        <ClassOptions
          liveClass={liveClass}
          figures={figures.data}
          staleSince={figures.staleSince}
          scopeTitle={title}
          onWithdrawn={(id) => id === scope && onScope()}
        />
      }
    />
  );
  return (
    <Screen wide header={header} onRefresh={refresh} refreshing={refreshing}>
      <OlderDayBanner />
      <ScopeSummary
        classId={classId}
        title={title}
        detail={detail}
        summary={summary}
        filter={arrangement.filter}
        onChooseScope={() => setChoosingScope(true)}
        onFilter={(filter) => {
          setArrangement({ ...arrangement, filter });
          panelChoice.onChoose("students");
        }}
      />
      <FetchedView fetched={figures}>
        {(shown) => {
          const list = (
            <StudentList
              summaries={summaries}
              assignments={shown.assignments}
              arrangement={arrangement}
              onArrange={setArrangement}
            />
          );
          // With nothing due, the list is still the way to each student's report.
          return summary.assigned === 0 ? (
            <>
              <EmptyScope liveClass={liveClass} scope={scope} />
              {summaries.length > 0 && list}
            </>
          ) : (
            <ClassPanels
              key={scope}
              choice={panelChoice}
              students={list}
              missed={<MostMissed classId={classId} scope={scope} />}
              activity={<ActivityFeed classId={classId} scope={scope} />}
            />
          );
        }}
      </FetchedView>
      {choosingScope && (
        <ScopePicker
          classId={classId}
          scope={scope}
          onClose={() => setChoosingScope(false)}
          onChoose={(chosen) => {
            setArrangement({ sort: arrangement.sort });
            onScope(chosen);
          }}
        />
      )}
    </Screen>
  );
}
