import { z } from "zod";

const required = z.string({ error: "is required when any S3_ setting is given" }).min(1);

/** Endpoint and keys have no defaults, so the SDK never goes looking for its own. */
const s3Settings = z
  .object({
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: "must be an http or https address" }),
    S3_BUCKET: required,
    S3_REGION: z.string().min(1).default("us-east-1"),
    S3_ACCESS_KEY_ID: required,
    S3_SECRET_ACCESS_KEY: required,
  })
  .transform((env) => ({
    endpoint: env.S3_ENDPOINT,
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  }));

export type S3Settings = z.output<typeof s3Settings>;

/** `undefined` when no bucket is asked for. A partial set throws, rather than falling back to disk. */
export function readS3Settings(env: NodeJS.ProcessEnv): S3Settings | undefined {
  const given = Object.keys(s3Settings.in.shape).some((name) => env[name]);
  return given ? s3Settings.parse(env) : undefined;
}
