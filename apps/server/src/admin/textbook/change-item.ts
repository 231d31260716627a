import type { ManagedItemChange } from "@english-homework/core";
import type { Context } from "../../context";
import { editItem } from "../../corrections/edit-item";
import { isSameValue, textOf } from "../../textbooks/item-text";
import { raiseKeyVersion } from "../../textbooks/key-version";
import { Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";
import { cleanText } from "../names";
import { sayRemark } from "../spreadsheets/remark-wording";
import { sayAsFault } from "./say-as";
import { requireUnit } from "./units";

/** Corrects an item's text and its sound, in assigned homework too. */
export async function changeItem(
  context: Context,
  admin: Admin & { id: string },
  id: string,
  { sayAs: typed, removeClip, ...change }: ManagedItemChange,
): Promise<void> {
  const { db } = context;
  const before = await db.selectFrom("items").selectAll().where("id", "=", id).executeTakeFirst();
  const unit = await requireUnit(db, admin, before?.unitId ?? "");
  if (!before) return;
  const wanted = typed === undefined ? undefined : cleanText(typed);
  const fault = wanted && sayAsFault(wanted);
  if (fault) throw new Refusal("bad_say_as", `${sayRemark({ code: fault })}.`);

  const edited = await editItem(context, admin, before, change);
  const sayAs = (wanted ?? edited.sayAs) || null;
  const soundChanges = sayAs !== edited.sayAs || (removeClip && edited.audioKey !== null);
  if (!soundChanges && isSameValue(textOf(before), textOf(edited))) return;

  await loggedTransaction(context, admin, async (trx, log) => {
    if (soundChanges) {
      await raiseKeyVersion(trx, unit.id);
      // By text, which also reaches a retired row that homework still holds.
      const { unitId, kind, english, translation } = edited;
      await trx
        .updateTable("items")
        .set({ sayAs, ...(removeClip && { audioKey: null }) })
        .where((item) => item.and({ unitId, kind, english, translation }))
        .execute();
    }
    await log("item_edited", { unit: unit.title, english: edited.english });
  });
}
