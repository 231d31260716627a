import {
  assignmentSchema,
  classOverviewSchema,
  classSheetSchema,
  feedEntrySchema,
  feedQuerySchema,
  idParamsSchema,
  missedItemSchema,
  pageQuerySchema,
  scopeQuerySchema,
} from "@english-homework/core/schemas";
import { z } from "zod";
import type { Routes } from "../http/routes";
import { requireTeacherOf } from "../accounts/class-access";
import { listClassAssignments } from "./class-assignments";
import { loadClassSheet } from "./class-sheet";
import { listFeed } from "./feed";
import { listMissedItems } from "./missed-items";
import { listClasses } from "./overview";
import { openScope } from "./scope";

export const classRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const config = { access: "teacher" } as const;

  app.get(
    "/classes",
    {
      config,
      schema: {
        summary: "The teacher's classes with today's figures",
        response: { 200: z.array(classOverviewSchema) },
      },
    },
    ({ user }) => listClasses(context, user),
  );

  app.get(
    "/classes/:id/assignments",
    {
      config,
      schema: {
        summary: "A class's assignments, latest due date first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: z.array(assignmentSchema) },
      },
    },
    async ({ user, params, query }) => {
      await requireTeacherOf(db, params.id, user.id);
      return listClassAssignments(db, params.id, query);
    },
  );

  app.get(
    "/classes/:id/progress",
    {
      config,
      schema: {
        summary: "Who was given what, and how far each has come",
        params: idParamsSchema,
        querystring: scopeQuerySchema,
        response: { 200: classSheetSchema },
      },
    },
    async ({ user, params, query }) =>
      loadClassSheet(db, await openScope(context, user, params.id, query.scope)),
  );

  app.get(
    "/classes/:id/missed",
    {
      config,
      schema: {
        summary: "The items that the class got wrong, worst first",
        params: idParamsSchema,
        querystring: scopeQuerySchema,
        response: { 200: z.array(missedItemSchema) },
      },
    },
    async ({ user, params, query }) =>
      listMissedItems(db, await openScope(context, user, params.id, query.scope)),
  );

  app.get(
    "/classes/:id/activity",
    {
      config,
      schema: {
        summary: "Answers, finished activities and recordings, latest first",
        params: idParamsSchema,
        querystring: feedQuerySchema,
        response: { 200: z.array(feedEntrySchema) },
      },
    },
    async ({ user, params, query }) =>
      listFeed(db, await openScope(context, user, params.id, query.scope), query),
  );
};
