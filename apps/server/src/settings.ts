import { join, resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { packagePath } from "./package-path";
import { readS3Settings, type S3Settings } from "./storage/s3-settings";

const wholeNumber = (min: number, max: number) =>
  z.coerce.number("must be a number").int().min(min).max(max);

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")], {
  error: "must list the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
});

const environment = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z.string().default("127.0.0.1"),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: "must start with https:// or http://" })
      .optional(),
    DATA_DIR: z.string().default("data"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
    WEB_DIR: z.string().default(packagePath("dist/web")),
    CONSOLE_DIR: z.string().default(packagePath("dist/console")),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(",").map((address) => address.trim()))
      .pipe(z.array(proxyAddress))
      .optional(),
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
    ACCESS_TOKEN_SECONDS: wholeNumber(1, 86_400).default(900),
    REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).default(6000),
    DAILY_BACKUPS: wholeNumber(0, 31).default(3),
    SPEECH_WORKERS: wholeNumber(1, 64).optional(),
    VOICE: z.enum(["natural", "packaged"]).default("natural"),
    VOICE_DIR: z
      .string()
      .default(join(envPaths("english-homework", { suffix: "" }).cache, "voice")),
    CLIPS_AHEAD: z.stringbool("must be on or off").default(true),
    HF_ENDPOINT: z.string().default("https://huggingface.co"),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    webDir: resolve(env.WEB_DIR),
    consoleDir: resolve(env.CONSOLE_DIR),
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    accessTokenSeconds: env.ACCESS_TOKEN_SECONDS,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    dailyBackups: env.DAILY_BACKUPS,
    speechWorkers: env.SPEECH_WORKERS,
    voice: env.VOICE,
    voiceDir: resolve(env.VOICE_DIR),
    clipsAhead: env.CLIPS_AHEAD,
    modelHub: env.HF_ENDPOINT.replace(/\/$/, ""),
  }));

export type Settings = z.output<typeof environment> & { s3: S3Settings | undefined };

/** Its message names each wrong setting, and never its value. */
export class SettingsError extends Error {}

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  try {
    return { ...environment.parse(given), s3: readS3Settings(given) };
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const lines = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new SettingsError(lines.join("\n"));
  }
}
