import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    restoreMocks: true,
    // No test mocks a module, and importing the server anew for each file doubles the run time.
    isolate: false,
    // Each test file has its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone with summer time exposes code that depends on the process's local time.
    env: { TZ: "Europe/London" },
  },
});
