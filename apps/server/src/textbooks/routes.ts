import { textbookSchema } from "@english-homework/core/schemas";
import { z } from "zod";
import type { Routes } from "../http/routes";
import { listTextbooks } from "./list-textbooks";

export const textbookRoutes: Routes = async (app, { context }) => {
  app.get(
    "/textbooks",
    {
      config: { access: "teacher" },
      schema: {
        summary: "The academy's textbooks and their units",
        response: { 200: z.array(textbookSchema) },
      },
    },
    (request) => listTextbooks(context.db, request.user.academyId),
  );
};
