import path from "node:path";

const outputDirectory = path.resolve(process.env.E2E_OUTPUT_DIRECTORY ?? ".output");
const serverPort = Number(process.env.E2E_PORT ?? 4010);
const defaultDatabaseUrl = new URL(
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432",
);
defaultDatabaseUrl.pathname = "toothnote_e2e";

/** A run uses five ports from E2E_PORT: the API, its stand-ins and, last, the exported app. */
export const environment = {
  serverPort,
  appPort: serverPort + 4,
  appUrl: `http://127.0.0.1:${serverPort + 4}`,
  apiUrl: `http://127.0.0.1:${serverPort}`,
  standInUrl: `http://127.0.0.1:${serverPort + 1}`,
  databaseUrl: process.env.E2E_DATABASE_URL ?? defaultDatabaseUrl.href,
  outputDirectory,
  exportDirectory: path.resolve(
    process.env.E2E_EXPORT_DIRECTORY ?? path.join(outputDirectory, "preview"),
  ),
  photoDirectory: path.join(outputDirectory, "photos"),
  screenshotDirectory: path.join(outputDirectory, "screenshots"),
};
