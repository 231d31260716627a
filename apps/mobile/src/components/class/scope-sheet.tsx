import { FetchedView } from "@/components/shared/fetched-view";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { classView, scopes } from "@/constants/wording/classes";
import { dotted } from "@/constants/wording/common";
import { useLiveFetched } from "@/hooks/use-live-fetched";
import { fetchClassAssignments } from "@/services/classes/teacher-api";
import type { Scope } from "@/types/classes";
import { formatDay } from "@/utils/dates";

interface ScopeSheetProps {
  classId: string;
  scope: Scope;
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

export function ScopeSheet({ classId, scope, onChoose, onClose }: ScopeSheetProps) {
  const assignments = useLiveFetched(classId, {}, (api, pageCount) =>
    fetchClassAssignments(api, classId, pageCount),
  );
  const choice = (value: Scope) => ({
    selected: value === scope,
    onPress: () => {
      onClose();
      onChoose(value);
    },
  });
  return (
    <Sheet visible title={scopes.choose} onClose={onClose}>
      <RowGroup>
        <Row icon="today-outline" label={scopes.today} {...choice("today")} />
        <Row icon="time-outline" label={scopes.overdue} {...choice("overdue")} />
      </RowGroup>
      <FetchedView fetched={assignments}>
        {({ items, hasMore }) => (
          <>
            <RowGroup title={scopes.assignments}>
              {items.length === 0 && <Row tone="secondary" label={scopes.none} />}
              {items.map(({ id, title, textbookTitle, dueDate }) => (
                <Row
                  key={id}
                  label={title}
                  detail={dotted(scopes.due(formatDay(dueDate)), textbookTitle)}
                  {...choice(id)}
                />
              ))}
            </RowGroup>
            {hasMore && (
              <Button
                variant="plain"
                label={classView.showEarlier}
                busy={assignments.refreshing}
                onPress={assignments.showMore}
              />
            )}
          </>
        )}
      </FetchedView>
    </Sheet>
  );
}
