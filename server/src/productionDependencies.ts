import type { Logger } from "pino";
import type { Config } from "./config.ts";
import type { Database } from "./db/database.ts";
import { APP_RETURN_URL, type Dependencies } from "./dependencies.ts";
import { createOnnxPhotoAnalyzer } from "./features/analysis/onnxPhotoAnalyzer.ts";
import { APPLE_ENDPOINTS, createAppleProvider } from "./features/auth/appleProvider.ts";
import { createGoogleProvider, GOOGLE_ENDPOINTS } from "./features/auth/googleProvider.ts";
import { createDiskPhotoStore } from "./features/photos/diskPhotoStore.ts";
import type { PhotoStore } from "./features/photos/photoStore.ts";
import { createS3PhotoStore } from "./features/photos/s3PhotoStore.ts";
import type { ReportGenerator } from "./features/reports/generator/reportGenerator.ts";
import { createRuleBasedGenerator } from "./features/reports/generator/ruleBasedGenerator.ts";
import { createSmtpMailer, type SmtpOptions } from "./mail/smtpMailer.ts";
import { systemClock } from "./time/clock.ts";

export async function createProductionDependencies(
  config: Config,
  db: Database,
  logger: Logger,
): Promise<Dependencies> {
  return {
    db,
    logger,
    clock: systemClock,
    photoStore: await createPhotoStore(config),
    mailer: createSmtpMailer(getSmtpOptions(config), logger),
    identityProviders: createIdentityProviders(config),
    settings: {
      appReturnUrl: APP_RETURN_URL,
      supportEmail: config.SUPPORT_EMAIL,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      requestsPerMinute: { signIn: 30, search: 120, write: 60 },
    },
  };
}

export async function loadReportGenerator(): Promise<ReportGenerator> {
  return createRuleBasedGenerator(await createOnnxPhotoAnalyzer());
}

async function createPhotoStore(config: Config): Promise<PhotoStore> {
  if (config.PHOTO_STORE === "disk") return createDiskPhotoStore(config.PHOTO_DIRECTORY);
  return createS3PhotoStore({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
  });
}

function getSmtpOptions(config: Config): SmtpOptions {
  const { SMTP_USER: user, SMTP_PASSWORD: pass } = config;
  return {
    host: config.SMTP_HOST,
    port: config.SMTP_PORT,
    auth: user && pass ? { user, pass } : undefined,
    fromAddress: config.MAIL_FROM_ADDRESS,
  };
}

function createIdentityProviders(config: Config): Dependencies["identityProviders"] {
  const publicUrl = config.PUBLIC_URL.replace(/\/$/, "");
  return {
    apple: createAppleProvider({
      endpoints: APPLE_ENDPOINTS,
      clientId: config.APPLE_CLIENT_ID,
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_KEY_ID,
      privateKey: config.APPLE_PRIVATE_KEY,
      redirectUri: `${publicUrl}/auth/apple/callback`,
      tokenEncryptionKey: Buffer.from(config.TOKEN_ENCRYPTION_KEY, "hex"),
    }),
    google: createGoogleProvider({
      endpoints: GOOGLE_ENDPOINTS,
      clientId: config.GOOGLE_CLIENT_ID,
      clientSecret: config.GOOGLE_CLIENT_SECRET,
      redirectUri: `${publicUrl}/auth/google/callback`,
    }),
  };
}
