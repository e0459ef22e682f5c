import { readFileSync } from "node:fs";

import { defineConfig } from "@hey-api/openapi-ts";

const document = JSON.parse(readFileSync("server/openapi.json", "utf8"));

// The schemas plugin emits components only, and the search fields need their parameters' limits.
Object.assign(document.components.schemas, {
  PlaceSearchText: document.paths["/places"].get.parameters[0].schema,
  PracticeSearchText: document.paths["/practices"].get.parameters[0].schema,
});

export default defineConfig({
  input: document,
  output: "src/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    { name: "@hey-api/typescript", enums: "javascript" },
    "@hey-api/sdk",
    // Forms read the server's limits from these JSON Schemas: zod would exceed the bundle budget.
    { name: "@hey-api/schemas", type: "form" },
  ],
});
