import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath)
    throw new Error("chromium is not on PATH; set CHROMIUM_PATH to its executable");
  return chromiumPath;
}

/** Launches the system's Chromium with the additional command-line `args`. */
export function createLaunchOptions(args: string[] = []): LaunchOptions {
  return { executablePath: findChromiumPath(), args };
}
