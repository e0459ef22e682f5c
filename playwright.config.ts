import { defineConfig } from "@playwright/test";

import { environment } from "./e2e/environment";
import { createLaunchOptions } from "./e2e/launchOptions";

export default defineConfig({
  outputDir: `${environment.outputDirectory}/playwright`,
  reporter: "list",
  workers: 1,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: environment.appUrl,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: createLaunchOptions(),
  },
  webServer: [
    {
      command: "npm run start:e2e --prefix server",
      port: environment.serverPort,
      timeout: 300_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
      env: {
        PORT: String(environment.serverPort),
        DATABASE_URL: environment.databaseUrl,
        PHOTO_DIRECTORY: environment.photoDirectory,
      },
    },
    {
      command: `npx sirv "${environment.exportDirectory}" --single --quiet --host 127.0.0.1 --port ${environment.appPort}`,
      url: environment.appUrl,
    },
  ],
});
