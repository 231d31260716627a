import { writeBlankMarks } from "@english-homework/core";
import { consoleTextbookEndpoints } from "@english-homework/core/endpoints";
import { changeItem } from "../admin/textbook/change-item";
import { loadUnit, removeUnit } from "../admin/textbook/units";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { lastBackupAt } from "../installation/server-facts";
import { textOf } from "../textbooks/item-text";
import { listTextbooks } from "../textbooks/list-textbooks";

export const textbookRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, consoleTextbookEndpoints);
  const { db } = context;

  serve("GET /admin/api/textbooks", async ({ admin }) => ({
    textbooks: await listTextbooks(db, admin.academyId),
    voice: context.voice.name,
    lastBackupAt: (await lastBackupAt(context)) ?? null,
  }));

  serve("GET /admin/api/units/:id", async ({ admin, params }) => {
    const unit = await loadUnit(db, admin, params.id);
    const items = unit.items.map((item) => {
      const text = textOf(item);
      return { ...item, ...text, english: writeBlankMarks(text), hasClip: item.audioKey !== null };
    });
    return { ...unit, items };
  });

  serve("DELETE /admin/api/units/:id", ({ admin, params }) =>
    removeUnit(context, admin, params.id),
  );

  serve("PATCH /admin/api/items/:id", ({ admin, params, body }) =>
    changeItem(context, admin, params.id, body),
  );
};
