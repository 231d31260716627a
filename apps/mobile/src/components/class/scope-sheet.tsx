import { t } from "@lingui/core/macro";
import { FetchedView } from "@/components/shared/fetched-view";
import { ShowMore } from "@/components/shared/show-more";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useApiPages } from "@/hooks/use-api-pages";
import type { Scope } from "@/types/classes";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";

interface ScopeSheetProps {
  classId: string;
  scope: Scope;
  onChoose: (scope: Scope) => void;
  onClose: () => void;
}

export function ScopeSheet({ classId, scope, onChoose, onClose }: ScopeSheetProps) {
  const assignments = useApiPages("GET /classes/:id/assignments", { params: { id: classId } });
  const choice = (value: Scope) => ({
    selected: value === scope,
    onPress: () => {
      onClose();
      onChoose(value);
    },
  });
  return (
    <Sheet visible title={t`Choose what to show`} onClose={onClose}>
      <RowGroup>
        <Row icon="today-outline" label={t`Due today`} {...choice("today")} />
        <Row icon="time-outline" label={t`Overdue`} {...choice("overdue")} />
      </RowGroup>
      <FetchedView fetched={assignments}>
        {({ items }) => (
          <>
            <RowGroup title={t`Assignments`}>
              {items.length === 0 && (
                <Row tone="secondary" label={t`Nothing has been assigned to this class yet.`} />
              )}
              {items.map(({ id, title, textbookTitle, dueDate }) => (
                <Row
                  key={id}
                  label={title}
                  detail={dotted(t`Due ${{ day: formatDay(dueDate) }}`, textbookTitle)}
                  {...choice(id)}
                />
              ))}
            </RowGroup>
            <ShowMore label={t`Show earlier`} more={assignments.more} />
          </>
        )}
      </FetchedView>
    </Sheet>
  );
}
