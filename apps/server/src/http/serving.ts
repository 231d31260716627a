import { splitRoute, type ParamNames } from "@english-homework/core";
import type { Endpoint } from "@english-homework/core/endpoints";
import { idSchema } from "@english-homework/core/schemas";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from "fastify";
import { z } from "zod";

type Checked<Declared, Part extends string> =
  Declared extends Record<Part, infer Schema> ? z.output<Schema> : never;

type RequestTo<Route, Declared> = FastifyRequest<{
  Params: Declared extends { params: unknown }
    ? Checked<Declared, "params">
    : Record<ParamNames<Route>, string>;
  Querystring: Checked<Declared, "query">;
  Body: Checked<Declared, "body"> | Checked<Declared, "form">;
}>;

type Answer<Declared> = Declared extends { reply: infer Schema } ? z.input<Schema> : void;

function idsIn(path: string) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, idSchema]);
  return names.length > 0 ? z.object(Object.fromEntries(names)) : undefined;
}

function schemaOf(path: string, { summary, params = idsIn(path), ...endpoint }: Endpoint) {
  const { description, query, body, form, reply } = endpoint;
  return {
    summary,
    ...(description && { description }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && { body: form, consumes: ["multipart/form-data"] }),
    response: reply ? { 200: reply } : { 204: z.undefined().describe("Done") },
  };
}

/** Returns a function that gives one of a subject's declared routes its handler. */
export function serving<Subject extends Record<keyof Subject, Endpoint>>(
  app: FastifyInstance,
  endpoints: Subject,
) {
  return function serve<Route extends keyof Subject & string>(
    route: Route,
    handler: (
      request: RequestTo<Route, Subject[Route]>,
      reply: FastifyReply,
    ) => Promise<Answer<Subject[Route]>>,
    options: RouteShorthandOptions = {},
  ): void {
    const endpoint: Endpoint = endpoints[route];
    const { method, path } = splitRoute(route);
    app.route({
      ...options,
      method,
      url: path,
      config: { access: endpoint.access, ...options.config },
      schema: schemaOf(path, endpoint),
      handler(request, reply) {
        if (!endpoint.reply) reply.code(204);
        return handler(request as RequestTo<Route, Subject[Route]>, reply);
      },
    });
  };
}
