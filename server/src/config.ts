import { createPrivateKey } from "node:crypto";
import { z } from "zod";

type Environment = Record<string, string | undefined>;

export const portSchema = z.coerce.number().int().min(1).max(65535);
export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL");
export const processRoleSchema = z.enum(["all", "http", "jobs"]);
export const logLevelSchema = z.enum(["debug", "info", "warn", "error", "silent"]);

const privateKeySchema = z
  .string()
  .transform((pem, context) => {
    try {
      // Environment files often hold a PEM key on one line, with "\n" for its line breaks.
      return createPrivateKey(pem.replaceAll("\\n", "\n"));
    } catch {
      context.addIssue("must be a PEM private key");
      return z.NEVER;
    }
  })
  .refine((key) => key.asymmetricKeyDetails?.namedCurve === "prime256v1", "must be a P-256 key");

const photoStoreSchema = z.discriminatedUnion(
  "PHOTO_STORE",
  [
    z.object({ PHOTO_STORE: z.literal("disk"), PHOTO_DIRECTORY: z.string() }),
    z.object({
      PHOTO_STORE: z.literal("s3"),
      S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
      S3_REGION: z.string(),
      S3_BUCKET: z.string(),
      S3_ACCESS_KEY_ID: z.string(),
      S3_SECRET_ACCESS_KEY: z.string(),
    }),
  ],
  'must be "disk" or "s3"',
);

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    PROCESS_ROLE: processRoleSchema.default("all"),
    HOST: z.string().default("127.0.0.1"),
    PORT: portSchema.default(4000),
    LOG_LEVEL: logLevelSchema.default("info"),
    PUBLIC_URL: z.string().pipe(z.url({ protocol: /^https$/, error: "must be an https:// URL" })),
    TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/, "must be a number from 0 to 9").transform(Number),
    APPLE_CLIENT_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: privateKeySchema,
    TOKEN_ENCRYPTION_KEY: z.string().regex(/^[\da-f]{64}$/i, "must be 64 hexadecimal digits"),
    GOOGLE_CLIENT_ID: z.string(),
    GOOGLE_CLIENT_SECRET: z.string(),
    SMTP_HOST: z.string(),
    SMTP_PORT: portSchema.default(587),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    MAIL_FROM_ADDRESS: z.email(),
    SUPPORT_EMAIL: z.email(),
  })
  .refine((config) => Boolean(config.SMTP_USER) === Boolean(config.SMTP_PASSWORD), {
    path: ["SMTP_USER"],
    error: "must be set together with SMTP_PASSWORD",
  })
  .and(photoStoreSchema);

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

/** Treats an empty variable as unset. The error names each invalid variable, but not its value. */
export function parseEnvironment<Value>(schema: z.ZodType<Value>, environment: Environment): Value {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${messages.join("; ")}`);
}
