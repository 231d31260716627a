import type { ProgressStatus } from "@english-homework/core";
import { i18n } from "@lingui/core";
import { msg, plural, t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { EmptyState } from "@/components/shared/empty-state";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { MenuSheet } from "@/components/ui/sheet";
import { useHeldOrder } from "@/hooks/use-held-order";
import { showToast } from "@/stores/toast-store";
import type { Figures } from "@/types/classes";
import { hasWork, unfinishedNames, type StudentSummary } from "@/utils/classes/student-summary";
import { sortStudents, STUDENT_SORTS, type StudentSort } from "@/utils/classes/student-order";
import { formatList } from "@/utils/wording";
import { ActivityKey } from "./activity-bar";
import { StudentRow } from "./student-row";

const NARROW_PHONE = 375;

const SORT_NAMES = {
  leastDone: msg`Least done first`,
  name: msg`By name`,
  score: msg`Lowest score first`,
};

export interface Arrangement {
  sort: StudentSort;
  filter?: ProgressStatus;
}

interface StudentListProps {
  summaries: StudentSummary[];
  assignments: Figures["assignments"];
  arrangement: Arrangement;
  onArrange: (arrangement: Arrangement) => void;
}

async function copyNames(names: string[]) {
  const copied = await setStringAsync(formatList(names)).catch(() => false);
  if (copied)
    showToast(plural({ names: names.length }, { one: "Copied # name", other: "Copied # names" }));
  else showToast(t`The names could not be copied.`, "danger");
}

export function StudentList({ summaries, assignments, arrangement, onArrange }: StudentListProps) {
  const { sort, filter } = arrangement;
  const [choosingSort, setChoosingSort] = useState(false);
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  const sorted = sortStudents(summaries, sort);
  const wanted = filter ? sorted.filter((each) => hasWork(each) && each.status === filter) : sorted;
  const { rows, outOfOrder, sortAgain } = useHeldOrder(
    wanted,
    summaries,
    `${sort} ${filter} ${assignments.map((assignment) => assignment.id)}`,
  );
  const unfinished = unfinishedNames(sorted);

  return (
    <View>
      <View className="-mb-1.5 -mt-3 flex-row flex-wrap items-center justify-between">
        {/* Of one width in both states, so that no row moves when the offer appears. */}
        <View className="min-w-36 max-w-full flex-row items-center">
          {outOfOrder ? (
            <>
              <IconButton
                icon="swap-vertical"
                size={16}
                label={t`Sort students`}
                onPress={() => setChoosingSort(true)}
                className="-ml-4"
              />
              <Pill tone="info" label={t`Sort again`} onPress={sortAgain} />
            </>
          ) : (
            <Button
              compact
              variant="plain"
              icon="swap-vertical"
              label={i18n.t(SORT_NAMES[sort])}
              className="max-w-full"
              onPress={() => setChoosingSort(true)}
            />
          )}
        </View>
        <Button
          compact
          variant="plain"
          icon="copy-outline"
          label={narrow ? t`Copy unfinished` : t`Copy unfinished names`}
          accessibilityLabel={t`Copy unfinished names`}
          disabled={unfinished.length === 0}
          onPress={() => void copyNames(unfinished)}
          className="max-w-full"
        />
      </View>
      {rows.length === 0 ? (
        <EmptyState
          icon="funnel-outline"
          title={t`Nobody here`}
          message={t`No student matches this filter.`}
          action={{ label: t`Show everyone`, onPress: () => onArrange({ sort }) }}
        />
      ) : (
        <>
          <ActivityKey assignments={assignments} />
          <View role="list">
            {rows.map((summary) => (
              <StudentRow key={summary.student.id} summary={summary} />
            ))}
          </View>
        </>
      )}
      <MenuSheet
        visible={choosingSort}
        title={t`Sort students`}
        onClose={() => setChoosingSort(false)}
        items={STUDENT_SORTS.map((each) => ({
          label: i18n.t(SORT_NAMES[each]),
          selected: each === sort,
          onPress: () => {
            sortAgain();
            onArrange({ filter, sort: each });
          },
        }))}
      />
    </View>
  );
}
