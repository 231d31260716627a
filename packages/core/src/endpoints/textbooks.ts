import { z } from "zod";
import { textbookSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

export const textbookEndpoints = {
  "GET /textbooks": {
    summary: "The academy's textbooks and their units",
    access: "teacher",
    reply: z.array(textbookSchema),
  },
} satisfies Endpoints;
