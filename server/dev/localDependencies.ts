import { APP_RETURN_URL, type Dependencies } from "../src/dependencies.ts";
import { createDiskPhotoStore } from "../src/features/photos/diskPhotoStore.ts";
import { createSmtpMailer } from "../src/mail/smtpMailer.ts";
import { connectLocalIdentityProviders } from "./standIns/oauthClients.ts";

const RAISED_RATE_LIMIT = 1_000_000;

type LocalOptions = Pick<Dependencies, "db" | "clock" | "logger"> & {
  photoDirectory: string;
  smtpPort: number;
  standInUrl: string;
  apiUrl: string;
};

/** Connects the production mailer, photo store and provider clients to local stand-ins. */
export async function createLocalDependencies(options: LocalOptions): Promise<Dependencies> {
  const { photoDirectory, smtpPort, standInUrl, apiUrl, ...dependencies } = options;
  return {
    ...dependencies,
    photoStore: await createDiskPhotoStore(photoDirectory),
    mailer: createSmtpMailer(
      { host: "127.0.0.1", port: smtpPort, fromAddress: "requests@toothnote.example.com" },
      dependencies.logger,
    ),
    identityProviders: connectLocalIdentityProviders(standInUrl, apiUrl),
    settings: {
      appReturnUrl: APP_RETURN_URL,
      supportEmail: "support@toothnote.example.com",
      trustedProxyCount: 0,
      requestsPerMinute: {
        signIn: RAISED_RATE_LIMIT,
        search: RAISED_RATE_LIMIT,
        write: RAISED_RATE_LIMIT,
      },
    },
  };
}
