import { readFile } from "node:fs/promises";
import { Command, Option } from "commander";
import { analyzeUpload } from "../features/analysis/analyzeUpload.ts";
import { InvalidPhotoError } from "../features/analysis/normalizePhoto.ts";
import { createOnnxPhotoAnalyzer } from "../features/analysis/onnxPhotoAnalyzer.ts";
import { PHOTO_SLOTS, type PhotoSlot } from "../features/analysis/photoAnalysis.ts";
import { runCommand } from "./runCommand.ts";

async function printAnalyses(files: string[], { slot }: { slot: PhotoSlot }): Promise<void> {
  const analyzer = await createOnnxPhotoAnalyzer();
  for (const file of files) {
    try {
      const analysis = await analyzeUpload(analyzer, await readFile(file), slot);
      console.log(JSON.stringify({ file, ...analysis }));
    } catch (error) {
      if (error instanceof InvalidPhotoError) {
        console.log(JSON.stringify({ file, rejectionCode: error.code, teeth: [] }));
      } else {
        console.error(`Cannot analyze ${file}: ${String(error)}`);
        process.exitCode = 1;
      }
    }
  }
}

const command = new Command("npm run analyze --")
  .description("Runs the production photo analysis and prints one JSON line per file.")
  .addOption(
    new Option("--slot <slot>", "the expected view").choices(PHOTO_SLOTS).makeOptionMandatory(),
  )
  .argument("<file...>", "JPEG, PNG or WebP photos")
  .action(printAnalyses);

await runCommand(() => command.parseAsync());
