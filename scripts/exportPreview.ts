import { execSync } from "node:child_process";

import { environment } from "../e2e/environment";

execSync(
  `expo export --platform web --output-dir "${environment.exportDirectory}" --no-minify dev`,
  {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  },
);
