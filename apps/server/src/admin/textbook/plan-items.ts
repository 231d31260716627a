import { randomUUID } from "node:crypto";
import type { ItemKind } from "@english-homework/core";
import type { ItemsTable } from "../../db/tables";
import { followEdits } from "../../textbooks/follow-edits";
import { columnsOf, originOf, textOf, type ItemEdit } from "../../textbooks/item-text";
import type { ClipOf, TextbookPlan } from "./plan-textbooks";
import type { TextbookRow } from "./textbook-format";

export interface StoredUnit {
  id: string;
  items: ItemsTable[];
  edits: ItemEdit[];
}

const identityOf = (kind: ItemKind, text: Parameters<typeof columnsOf>[0]) =>
  JSON.stringify([kind, columnsOf(text)]);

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
  const englishInFile = new Map(inFile.map(({ line, english }) => [line, english]));
  const added: ItemsTable[] = [];
  const seen = new Set<string>();

  for (const row of withCorrections(plan, unit, inFile)) {
    const { type: kind } = row;
    const identity = identityOf(kind, row);
    if (seen.has(identity)) {
      plan.repeats.push(row);
      continue;
    }
    const position = seen.add(identity).size;
    const existing = stored.get(identity);
    const clip = clipOf(row);
    // A row whose translation or blanks changed still says the same words.
    const present = existing ?? byEnglish.get(`${kind} ${row.english}`);
    const audioKey = clip === undefined ? (present?.audioKey ?? null) : clip;
    const sayAs = (englishInFile.get(row.line) === row.english && row.sayAs) || null;
    const soundsTheSame = existing?.audioKey === audioKey && existing.sayAs === sayAs;
    if (existing && !soundsTheSame) plan.unitsWithNewSound.add(unit.id);
    const inUse = existing !== undefined && dropped.delete(existing);
    plan.counts[inUse ? "kept" : (`${kind}s` as const)]++;
    if (inUse && existing.position === position && soundsTheSame) continue;
    const item: ItemsTable = {
      ...(existing ?? {
        ...columnsOf(row),
        id: randomUUID(),
        unitId: unit.id,
        kind,
        originId: null,
      }),
      position,
      sayAs,
      audioKey,
      retired: 0,
    };
    if (!existing) added.push(item);
    plan.items.push(item);
  }

  traceOrigins(added, dropped);
  for (const item of dropped) plan.items.push({ ...item, retired: 1 });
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
  const written = new Map(inFile.map((row) => [row.line, identityOf(row.type, row)]));
  plan.corrected.push(...rows.filter((row) => written.get(row.line) !== identityOf(row.type, row)));
  return rows.sort((a, b) => a.line - b.line);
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
