import {
  assignmentChangeSchema,
  assignmentSchema,
  homeworkDetailSchema,
  homeworkQuerySchema,
  homeworkSchema,
  idParamsSchema,
  newAssignmentSchema,
} from "@english-homework/core/schemas";
import { z } from "zod";
import type { Routes } from "../http/routes";
import { changeDueDate, withdrawAssignment } from "./change-assignment";
import { createAssignment } from "./create-assignment";
import { listHomework, loadHomeworkDetail } from "./homework";

export const assignmentRoutes: Routes = async (app, { context }) => {
  app.get(
    "/assignments",
    {
      config: { access: "student" },
      schema: {
        summary: "The student's homework: due today, overdue and upcoming",
        querystring: homeworkQuerySchema,
        response: { 200: z.array(homeworkSchema) },
      },
    },
    ({ user, query }) => listHomework(context, user, query.due),
  );

  app.get(
    "/assignments/:id",
    {
      config: { access: "student" },
      schema: {
        summary: "One piece of homework with its words and sentences",
        params: idParamsSchema,
        response: { 200: homeworkDetailSchema },
      },
    },
    ({ user, params }) => loadHomeworkDetail(context, user, params.id),
  );

  app.post(
    "/assignments",
    {
      config: { access: "teacher" },
      schema: {
        summary: "Assign a unit to a class",
        body: newAssignmentSchema,
        response: { 200: assignmentSchema },
      },
    },
    ({ user, body }) => createAssignment(context, user, body),
  );

  app.patch(
    "/assignments/:id",
    {
      config: { access: "teacher" },
      schema: {
        summary: "Change the due date",
        params: idParamsSchema,
        body: assignmentChangeSchema,
        response: { 200: assignmentSchema },
      },
    },
    ({ user, params, body }) => changeDueDate(context, user, params.id, body.dueDate),
  );

  app.delete(
    "/assignments/:id",
    {
      config: { access: "teacher" },
      schema: {
        summary: "Withdraw an assignment, keeping its attempts",
        params: idParamsSchema,
        response: { 200: assignmentSchema },
      },
    },
    ({ user, params }) => withdrawAssignment(context, user, params.id),
  );
};
