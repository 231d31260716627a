import {
  itemKindOf,
  type ActivityType,
  type Assignment,
  type ItemKind,
} from "@english-homework/core";
import type { AssignmentsTable } from "../db/tables";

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
    dueDate,
    createdBy,
    createdAt,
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
