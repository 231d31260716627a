import { z } from "zod";
import {
  attemptBatchSchema,
  attemptReceiptSchema,
  studentProgressSchema,
  textSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const progressEndpoints = {
  "POST /attempts": {
    summary: "Send answers, in order",
    access: "student",
    body: attemptBatchSchema,
    reply: attemptReceiptSchema,
  },
  "PUT /progress/:id": {
    summary: "Get the server's row. Progress comes from attempts alone, so a body is ignored",
    access: "student",
    params: z.object({ id: textSchema(250) }),
    reply: studentProgressSchema,
  },
} satisfies Endpoints;
