import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = ".output/bundles";
const MAX_BYTECODE_BYTES = 5_000_000;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|server|test)\//;

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function exportBundles(): void {
  // Variables that are already set take priority over the example values.
  process.loadEnvFile(".env.example");
  execSync(
    `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
    {
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1" },
    },
  );
}

function findBundleErrors(platform: string, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);

  const errors = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // Guards DEV_SOURCE_PATTERN against a change in the source map's path format.
  if (!sources.includes("/src/AppRoot.tsx")) errors.push("has no source named /src/AppRoot.tsx");
  if (byteCount > MAX_BYTECODE_BYTES) errors.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`);
  return errors.map((error) => `The ${platform} bundle ${error}`);
}

exportBundles();
const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, "metadata.json"),
);
const errors = Object.entries(fileMetadata).flatMap(([platform, { bundle }]) =>
  findBundleErrors(platform, path.join(OUTPUT_DIRECTORY, bundle)),
);
errors.forEach((error) => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;
