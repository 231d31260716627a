import {
  itemKindOf,
  sumOf,
  type ActivityType,
  type ClassPlans,
  type Unit,
} from "@english-homework/core";

export function itemCountOf(units: Unit[], activityType: ActivityType): number {
  const isWords = itemKindOf(activityType) === "word";
  return sumOf(units, (unit) => (isWords ? unit.wordCount : unit.sentenceCount));
}

export function unitWithout(units: Unit[], activityType: ActivityType): Unit | undefined {
  return units.find((unit) => itemCountOf([unit], activityType) === 0);
}

/** An activity with no items cannot be assigned, whatever was ticked for another unit. */
export function assignable(units: Unit[], activityTypes: readonly ActivityType[]): ActivityType[] {
  return activityTypes.filter((type) => !unitWithout(units, type));
}

export interface PlannedClass {
  name: string;
  plans: ClassPlans | undefined;
}

/** Each time that one of these classes already has one of these units. */
export function repeatsOf(units: Unit[], classes: PlannedClass[]) {
  return units.flatMap((unit) =>
    classes.flatMap(({ name, plans }) => {
      const had = plans?.units.find(({ unitId }) => unitId === unit.id);
      return had ? [{ unit, className: name, dueDate: had.dueDate }] : [];
    }),
  );
}
export type Repeat = ReturnType<typeof repeatsOf>[number];
