import { randomUUID } from "node:crypto";
import { writeBlankMarks, type ChangeCode, type ItemKind } from "@english-homework/core";
import type { ItemsTable } from "../../db/tables";
import { followEdits } from "../../textbooks/follow-edits";
import {
  columnsOf,
  originOf,
  textOf,
  type ItemEdit,
  type ItemText,
} from "../../textbooks/item-text";
import { remarkAt, type Place } from "../spreadsheets/problems";
import type { ClipOf, TextbookPlan } from "./plan-textbooks";
import type { TextbookRow } from "./textbook-format";

export interface StoredUnit {
  id: string;
  title: string;
  items: ItemsTable[];
  edits: ItemEdit[];
}

const identityOf = (kind: ItemKind, text: ItemText) => JSON.stringify([kind, columnsOf(text)]);

/** Random, but starting as its unit's does. A unit's rows then share pages of the index. */
const idIn = (unit: StoredUnit) => unit.id.slice(0, 8) + randomUUID().slice(8);

/** Assignments point at items, so an import never changes an item: another row takes its place. */
export function planItems(
  plan: TextbookPlan,
  unit: StoredUnit,
  inFile: TextbookRow[],
  clipOf: ClipOf,
): void {
  // A correction can leave two rows alike. The one in use comes last, and so is the one found.
  const byUse = [...unit.items].sort((a, b) => b.retired - a.retired);
  const stored = new Map(byUse.map((item) => [identityOf(item.kind, textOf(item)), item]));
  const dropped = new Set(unit.items.filter((item) => !item.retired));
  const byEnglish = new Map([...dropped].map((item) => [`${item.kind} ${item.english}`, item]));
  const englishInFile = new Map(inFile.map(({ order, english }) => [order, english]));
  const added: ItemsTable[] = [];
  const seen = new Set<string>();
  function tell(code: ChangeCode, text: ItemText, place: Place = {}) {
    const { translation } = text;
    const shown = { english: writeBlankMarks(text), alternatives: text.alternatives.join(" | ") };
    plan.changes.push(remarkAt(place, code, { ...shown, translation, unit: unit.title }));
  }

  for (const row of withCorrections(plan, unit, inFile)) {
    const { type: kind } = row;
    const identity = identityOf(kind, row);
    if (seen.has(identity)) {
      plan.notes.push(remarkAt(row, "repeated_row"));
      continue;
    }
    const position = seen.add(identity).size;
    const existing = stored.get(identity);
    const clip = clipOf(row);
    // A row whose translation or blanks changed still says the same words.
    const present = existing ?? byEnglish.get(`${kind} ${row.english}`);
    const audioKey = clip === undefined ? (present?.audioKey ?? null) : clip;
    // A way to say the file's English would hide a correction from listeners.
    const said = englishInFile.get(row.order) === row.english ? row.sayAs : undefined;
    const sayAs = (said ?? present?.sayAs) || null;
    const soundsTheSame = existing?.audioKey === audioKey && existing.sayAs === sayAs;
    if (existing && !soundsTheSame) plan.unitsWithNewSound.add(unit.id);
    const inUse = existing !== undefined && dropped.delete(existing);
    plan.counts[inUse ? "kept" : (`${kind}s` as const)]++;
    if (!inUse) tell(`${kind}_added`, row, row);
    else if (!soundsTheSame) tell("sound_changed", row, row);
    if (inUse && existing.position === position && soundsTheSame) continue;
    const placed = { position, sayAs, audioKey, retired: 0 as const };
    const item: ItemsTable = existing
      ? { ...existing, ...placed }
      : { id: idIn(unit), unitId: unit.id, kind, originId: null, ...placed, ...columnsOf(row) };
    if (!existing) added.push(item);
    (existing ? plan.changedItems : plan.newItems).push(item);
  }

  traceOrigins(added, dropped);
  for (const item of dropped) {
    plan.changedItems.push({ ...item, retired: 1 });
    tell("item_retired", textOf(item));
  }
  plan.counts.retired += dropped.size;
}

function withCorrections(plan: TextbookPlan, { items, edits }: StoredUnit, inFile: TextbookRow[]) {
  if (edits.length === 0) return inFile;
  const rows = (["word", "sentence"] as const).flatMap((kind) => {
    const stored = items.filter((item) => item.kind === kind);
    return followEdits(
      inFile.filter(({ type }) => type === kind),
      edits.filter(({ itemId }) => stored.some(({ id }) => id === itemId)),
      stored.map((item) => ({ ...textOf(item), id: item.id, origin: originOf(item) })),
    );
  });
  const written = new Map(inFile.map((row) => [row.order, identityOf(row.type, row)]));
  rows.sort((a, b) => a.order - b.order);
  for (const row of rows) {
    if (written.get(row.order) === identityOf(row.type, row)) continue;
    const { english, translation } = row;
    plan.notes.push(remarkAt(row, "stays_corrected", { english, translation }));
  }
  return rows;
}

/** A new row with the English, or else the translation, of one that goes is that item, changed. */
function traceOrigins(added: ItemsTable[], dropped: Set<ItemsTable>): void {
  const unclaimed = new Set(dropped);
  for (const column of ["english", "translation"] as const) {
    const keyOf = (item: ItemsTable) => `${item.kind} ${item[column]}`;
    const byText = new Map([...unclaimed].map((item) => [keyOf(item), item]));
    for (const item of added) {
      const earlier = item.originId === null && byText.get(keyOf(item));
      if (earlier && unclaimed.delete(earlier)) item.originId = originOf(earlier);
    }
  }
}
