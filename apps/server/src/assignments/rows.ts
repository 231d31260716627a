import {
  itemKindOf,
  type ActivityType,
  type Assignment,
  type ItemKind,
} from "@english-homework/core";
import type { AssignmentsTable, HomeworkTable } from "../db/tables";

export function toAssignment(row: AssignmentsTable): Assignment {
  const { id, classId, unitId, title, textbookTitle, dueDate, createdBy, createdAt } = row;
  const activityTypes: ActivityType[] = JSON.parse(row.activityTypes);
  return {
    id,
    classId,
    unitId,
    title,
    textbookTitle,
    activityTypes,
    vocabMode: row.vocabMode,
    dueDate,
    createdBy,
    createdAt,
    planId: row.planId,
    closed: row.closedAt !== null,
  };
}

export function itemIdsOf(row: AssignmentsTable): Record<ItemKind, string[]> {
  return { word: JSON.parse(row.wordIds), sentence: JSON.parse(row.sentenceIds) };
}

export function activitiesOf(row: AssignmentsTable) {
  const itemIds = itemIdsOf(row);
  return toAssignment(row).activityTypes.map((activityType) => ({
    activityType,
    itemsTotal: itemIds[itemKindOf(activityType)].length,
  }));
}

type Excusals = Pick<HomeworkTable, "excusedActivities">;

export function excusedActivitiesOf(homework: Excusals): ActivityType[] {
  return JSON.parse(homework.excusedActivities);
}

/** Keeps the activities that a student has not been excused from. */
export function owedOf<Activity extends { activityType: ActivityType }>(
  activities: readonly Activity[],
  homework: Excusals,
): Activity[] {
  const excused = excusedActivitiesOf(homework);
  return activities.filter(({ activityType }) => !excused.includes(activityType));
}

export function toOwnShare(homework: Excusals & Pick<HomeworkTable, "dueDate" | "excused">) {
  const excusedActivities = excusedActivitiesOf(homework);
  return {
    dueDate: homework.dueDate,
    excused: homework.excused === 1,
    ...(excusedActivities.length > 0 && { excusedActivities }),
  };
}
