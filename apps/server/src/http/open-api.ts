import { apiErrorSchema } from "@english-homework/core/schemas";
import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "English Homework", version: "1" },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform(document) {
      const { schema, route } = document;
      const access = route.config?.access;
      const tags = access ? [access] : ["student", "teacher"];
      const security = access === "public" ? [] : [{ accessToken: [] }];
      const response = Object.assign({ default: apiErrorSchema }, schema?.response);
      return jsonSchemaTransform({ ...document, schema: { ...schema, tags, security, response } });
    },
  });
}
