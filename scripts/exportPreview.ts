import { execSync } from "node:child_process";

import { environment } from "../e2e/environment";

execSync(
  `expo export --no-minify --platform web --output-dir "${environment.exportDirectory}" dev`,
  {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  },
);
