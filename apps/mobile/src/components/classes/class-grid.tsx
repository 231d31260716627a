import { compareText } from "@english-homework/core";
import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useSyncExternalStore } from "react";
import { View } from "react-native";
import { useColumns } from "@/hooks/use-columns";
import { useClassesStore } from "@/stores/classes-store";
import type { LiveClass } from "@/types/classes";
import { ClassCard } from "./class-card";

const NEVER = "9999-12-31";

/** More than a screen shows. A head teacher's other cards are drawn once these are on it. */
const FIRST_CARDS = 9;

const followNothing = () => () => {};
const readClasses = () => useClassesStore.getState().classes;

/** Classes with homework due today come first, then the others by their next, and last those with none. */
function dueFirst(classes: LiveClass[]): LiveClass[] {
  const dueOf = ({ day, today, next }: LiveClass) =>
    next?.assignments[0]?.dueDate ?? (today.assignments.length > 0 ? day : NEVER);
  return [...classes].sort((a, b) => compareText(dueOf(a), dueOf(b)));
}

/** Cards of different heights, dealt into as many columns as fit. */
export function ClassGrid() {
  const focused = useIsFocused();
  // Beneath another screen it stays mounted, and need not redraw.
  const subscribe = focused ? useClassesStore.subscribe : followNothing;
  const classes = dueFirst(useSyncExternalStore(subscribe, readClasses) ?? []);
  const drawn = useDeferredValue(Infinity, FIRST_CARDS);
  const columnCount = useColumns(Math.min(3, Math.max(2, classes.length)));
  // Rows hold their place while the teacher watches, and are sorted on a return or a refresh.
  const refreshing = useClassesStore((state) => state.refreshing);
  return (
    <View className="mt-1 flex-row items-start gap-3">
      {Array.from({ length: columnCount }, (_, column) => (
        <View key={column} className="flex-1 gap-3">
          {classes
            .slice(0, drawn)
            .filter((_, index) => index % columnCount === column)
            .map((liveClass) => (
              <ClassCard
                key={liveClass.id}
                liveClass={liveClass}
                visit={`${focused} ${refreshing}`}
              />
            ))}
        </View>
      ))}
    </View>
  );
}
