import type { FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";

/** Has routes' zod schemas check requests, and strip from replies whatever they don't name. */
export function applyZodSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (input) =>
      (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(input);
  });
  // The type provider's serialiser runs a schema backwards, which zod cannot compile.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });
}
