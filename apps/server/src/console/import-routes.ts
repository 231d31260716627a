import { MAX_TRACK_BYTES } from "@english-homework/core";
import { consoleImportEndpoints } from "@english-homework/core/endpoints";
import multipart from "@fastify/multipart";
import { Refusal } from "../admin/admin-error";
import { MAX_CLIP_BYTES, MAX_FILE_BYTES } from "../admin/spreadsheets/limits";
import { loadUnit } from "../admin/textbook/units";
import { badRequest } from "../http/errors";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { jobRunner } from "./run-job";
import { FORM_LIMITS, savingFiles } from "./uploads";

export const importRoutes: Routes = async (app, { context }) => {
  await app.register(multipart, { limits: FORM_LIMITS });
  const serve = serving(app, consoleImportEndpoints);
  const replyWith = jobRunner(context);

  serve(
    "POST /admin/api/imports/roster",
    ({ body: { file, role, class: className, confirm, ...reading } }, reply) => {
      const given = { role, class: className };
      const options = { ...reading, given, confirm: new Set(confirm?.split(/\r?\n/)) };
      return replyWith(reply, { kind: "roster", file, options });
    },
    savingFiles(MAX_FILE_BYTES),
  );

  serve(
    "POST /admin/api/imports/textbook",
    ({ body: { file, clips = [], textbook, unit, type, ...reading } }, reply) => {
      const options = { ...reading, given: { textbook, unit, type } };
      return replyWith(reply, { kind: "textbook", file, clips: [clips].flat(), options });
    },
    savingFiles(Math.max(MAX_FILE_BYTES, MAX_CLIP_BYTES)),
  );

  serve(
    "POST /admin/api/units/:id/cuts",
    async ({ admin, params, body }, reply) => {
      const { id: unitId } = await loadUnit(context.db, admin, params.id);
      return replyWith(reply, { kind: "cuts", file: body.file, unitId });
    },
    savingFiles(MAX_TRACK_BYTES),
  );

  serve(
    "POST /admin/api/units/:id/clips",
    async ({ admin, params, body }, reply) => {
      const { id: unitId, items } = await loadUnit(context.db, admin, params.id);
      const [files, itemIds] = [[body.clips].flat(), body.itemIds.split(",")];
      if (files.length !== itemIds.length) throw badRequest("Name one item for each clip");
      const clips = files.map((file, index) => {
        const item = items.find(({ id }) => id === itemIds[index]);
        if (item) return { ...file, kind: item.kind, english: item.english };
        throw new Refusal("changed_meanwhile", "An item is no longer in the unit. Try again.");
      });
      return replyWith(reply, { kind: "clips", unitId, clips });
    },
    savingFiles(MAX_CLIP_BYTES),
  );
};
