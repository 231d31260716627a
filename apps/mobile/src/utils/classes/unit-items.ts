import { itemKindOf, type ActivityType, type Unit } from "@english-homework/core";

export function itemCountOf(unit: Unit, activityType: ActivityType): number {
  return itemKindOf(activityType) === "word" ? unit.wordCount : unit.sentenceCount;
}

/** An activity with no items cannot be assigned, whatever was ticked for another unit. */
export function assignable(unit: Unit | undefined, activityTypes: ActivityType[]): ActivityType[] {
  return activityTypes.filter((type) => !unit || itemCountOf(unit, type) > 0);
}
