import {
  ACTIVITY_TYPES,
  itemKindOf,
  type ActivityType,
  type ItemChange,
  type Profile,
} from "@english-homework/core";
import { selectTaughtClasses } from "../accounts/class-access";
import { itemIdsOf } from "../assignments/rows";
import { requireAcademyItem } from "../audio/academy-item";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { AssignmentsTable, ItemsTable } from "../db/tables";
import { writeTransaction } from "../db/transactions";
import { recordClassChange } from "../events/changes";
import { ApiError, forbidden, notFound } from "../http/errors";
import { announceProgress } from "../progress/announce";
import { lockAnswered, rebuildProgress } from "../progress/rebuild-progress";
import { changedText } from "../textbooks/change-text";
import { withEdit } from "../textbooks/follow-edits";
import {
  columnsOf,
  isSameValue,
  originOf,
  sentenceOf,
  textOf,
  type ItemText,
} from "../textbooks/item-text";
import { lockUnit, raiseKeyVersion } from "../textbooks/key-version";

type ItemName = Pick<ItemsTable, "id" | "kind">;

/** "Fix the textbook": `editItem`, for a teacher whose class has been given the item. */
export async function fixAssignedItem(
  context: Context,
  teacher: Profile,
  name: ItemName,
  change: ItemChange,
) {
  const { db } = context;
  const item = await readItem(db, name);
  const taught = await selectTaughtClasses(db, teacher.id).execute();
  const given = holding(await assignmentsOf(db, item.unitId), item);
  if (!given.some(({ classId }) => taught.some(({ id }) => id === classId))) throw forbidden();
  return editItem(context, teacher, name, change);
}

/**
 * Corrects an item in place, so in assigned homework too, where each answer keeps the better of
 * its marks. Rows that an import put in its place, or took it from, lose the same mistake.
 */
export async function editItem(
  { db, now, live }: Context,
  editor: { id: string; academyId: string },
  name: ItemName,
  change: ItemChange,
): Promise<ItemsTable> {
  await requireAcademyItem(db, name, editor.academyId);
  const { unitId } = await readItem(db, name);
  const { edited, updates } = await writeTransaction(db, async (trx) => {
    await lockUnit(trx, unitId);
    const assignments = await assignmentsOf(trx, unitId);
    const edits = await planEdits(trx, await readItem(trx, name), change, assignments);
    if (edits.length > 0) {
      const stamp = { editedBy: editor.id, editedAt: now().toISOString() };
      await saveEdits(trx, edits, { ...stamp, keyVersion: await raiseKeyVersion(trx, unitId) });
    }

    const holders = edits.flatMap(({ item }) => holding(assignments, item));
    const retexted = new Map(edits.map((edit) => [edit.item.id, activitiesMarkedBy(edit)]));
    const toMark = edits.map(({ item }) => item).filter(({ id }) => retexted.get(id)?.length);
    // Most of a planned term has no answers yet, and so nothing to mark again.
    const answered = await lockAnswered(
      trx,
      toMark.flatMap((item) => holding(assignments, item)).map(({ id }) => id),
      toMark.map(({ id }) => id),
    );
    const updates = [];
    for (const place of answered) {
      const retextedIn = retexted.get(place.itemId);
      updates.push(...(await rebuildProgress(trx, { ...place, retextedIn })));
    }
    const classIds = new Set(holders.map(({ classId }) => classId));
    for (const classId of classIds) await recordClassChange(trx, classId);
    return { edited: await readItem(trx, name), updates };
  });
  announceProgress(live, updates);
  live.deliverChanges();
  return edited;
}

function readItem(db: Database, name: ItemName) {
  return db
    .selectFrom("items")
    .selectAll()
    .where((item) => item.and({ id: name.id, kind: name.kind }))
    .executeTakeFirstOrThrow(notFound);
}

function assignmentsOf(db: Database, unitId: string) {
  return db.selectFrom("assignments").selectAll().where("unitId", "=", unitId).execute();
}

function holding(assignments: AssignmentsTable[], { id, kind }: ItemName) {
  return assignments.filter((assignment) => itemIdsOf(assignment)[kind].includes(id));
}

interface Edit {
  item: ItemsTable;
  before: ItemText;
  after: ItemText;
}

async function planEdits(
  trx: Database,
  item: ItemsTable,
  change: ItemChange,
  assignments: AssignmentsTable[],
): Promise<Edit[]> {
  const edit = { before: textOf(item), after: changedText(item.kind, textOf(item), change) };
  const inUnit = await trx
    .selectFrom("items")
    .selectAll()
    .where("unitId", "=", item.unitId)
    .execute();
  const edits = inUnit
    .filter((row) => originOf(row) === originOf(item))
    .map((row) => ({ item: row, before: textOf(row), after: withEdit(textOf(row), edit) }))
    .filter(({ before, after }) => !isSameValue(before, after));

  // An answer is its blanks in order, so one already given would no longer fit.
  const keepsCount = ({ item, before, after }: Edit) =>
    before.blankWordIndexes.length === after.blankWordIndexes.length ||
    holding(assignments, item).length === 0;
  if (edits.some((edit) => edit.item.id === item.id && !keepsCount(edit))) {
    const count = edit.before.blankWordIndexes.length;
    const message = `This sentence is in assigned homework, so its blanks must stay ${count} in number`;
    throw new ApiError(422, "blank_count_changed", message);
  }
  return edits.filter(keepsCount);
}

async function saveEdits(
  trx: Database,
  edits: Edit[],
  stamp: { keyVersion: number; editedBy: string; editedAt: string },
) {
  for (const { item, before, after } of edits) {
    // A way to say the old English would hide the correction from listeners.
    const sayAs = before.english === after.english ? item.sayAs : null;
    await trx
      .updateTable("items")
      .set({ ...columnsOf(after), sayAs })
      .where("id", "=", item.id)
      .execute();
    const texts = { textBefore: JSON.stringify(before), textAfter: JSON.stringify(after) };
    await trx
      .insertInto("itemEdits")
      .values({ ...stamp, ...texts, unitId: item.unitId, itemId: item.id })
      .execute();
  }
}

/** Marking anything else again would only bring today's rules to an old answer. */
function activitiesMarkedBy({ item, before, after }: Edit): readonly ActivityType[] {
  if (before.english !== after.english) return ACTIVITY_TYPES;
  const concerned = [
    ...(isSameValue(sentenceOf(before), sentenceOf(after)) ? [] : ["fillBlank" as const]),
    ...(before.translation === after.translation ? [] : ["vocab" as const]),
    ...(isSameValue(before.alternatives, after.alternatives)
      ? []
      : (["composition", "vocab"] as const)),
  ];
  return concerned.filter((type) => itemKindOf(type) === item.kind);
}
