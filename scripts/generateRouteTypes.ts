import { execSync } from "node:child_process";

// Writes .expo/types/router.d.ts. Expo evaluates app.config.ts, which requires these variables.
process.loadEnvFile(".env.example");
execSync("expo customize tsconfig.json", {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1" },
});
