import { spawnSync } from "node:child_process";
import { describe, expect, it } from "vitest";

function runAnalyzeCommand(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "src/cli/analyze.ts", ...commandArguments],
    {
      cwd: new URL("../..", import.meta.url),
      encoding: "utf8",
    },
  );
}

describe("the analyze command", () => {
  it("prints one JSON line per file, in argument order", () => {
    const { stdout, status } = runAnalyzeCommand(
      "--slot",
      "lower",
      "package.json",
      "dev/mouths/lower.jpg",
    );
    const lines = stdout.trim().split("\n");
    expect(lines.map((line) => JSON.parse(line))).toEqual([
      { file: "package.json", rejectionCode: "photo_unreadable", teeth: [] },
      {
        file: "dev/mouths/lower.jpg",
        rejectionCode: null,
        teeth: expect.arrayContaining([
          { fdi: 36, boundingBox: expect.any(Array), level: "concern" },
        ]),
      },
    ]);
    expect(status).toBe(0);
  });

  it("exits with status 1 and names a file that does not exist", () => {
    const { stderr, status } = runAnalyzeCommand("--slot", "lower", "missing.jpg");
    expect(stderr).toContain("Cannot analyze missing.jpg");
    expect(status).toBe(1);
  });
});
