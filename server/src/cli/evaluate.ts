import { Command, Option } from "commander";
import { createOnnxPhotoAnalyzer } from "../features/analysis/onnxPhotoAnalyzer.ts";
import { measureConcern } from "./evaluation/concernMetrics.ts";
import { measureDecay } from "./evaluation/decayMetrics.ts";
import { measureDetection } from "./evaluation/detectionMetrics.ts";
import { loadLabelledPhotos, SPLITS, type Split } from "./evaluation/labelledPhotos.ts";
import { formatMetrics } from "./evaluation/metric.ts";
import { loadNoMouthPictures } from "./evaluation/noMouthPictures.ts";
import { measureRejection } from "./evaluation/rejectionMetrics.ts";
import { runCommand } from "./runCommand.ts";

interface Options {
  split: Split;
  negatives?: string;
}

async function printEvaluation(photoDirectory: string, options: Options): Promise<void> {
  const photos = await loadLabelledPhotos(photoDirectory, options.split);
  const noMouthPictures = await loadNoMouthPictures(options.negatives);
  const analyzer = await createOnnxPhotoAnalyzer();
  const metrics = await Promise.all([
    measureDetection(analyzer, photos),
    measureDecay(analyzer, photos),
    measureConcern(analyzer, photos),
    measureRejection(analyzer, photos, noMouthPictures),
  ]);
  console.log(formatMetrics(metrics.flat()));
}

const command = new Command("npm run evaluate --")
  .description("Measures the production photo analysis against labelled photos.")
  .argument("<photoDirectory>", "holds one directory per dataset, each with annotations.json.gz")
  .addOption(new Option("--split <split>").choices(SPLITS).default("validation"))
  .option("--negatives <directory>", "pictures with no mouth (default: generated textures)")
  .action(printEvaluation);

await runCommand(() => command.parseAsync());
