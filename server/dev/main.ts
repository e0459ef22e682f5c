import { runCommand } from "../src/cli/runCommand.ts";
import { createOnnxPhotoAnalyzer } from "../src/features/analysis/onnxPhotoAnalyzer.ts";
import { createRuleBasedGenerator } from "../src/features/reports/generator/ruleBasedGenerator.ts";
import { runDevServer } from "./runDevServer.ts";

await runCommand(async () =>
  runDevServer(createRuleBasedGenerator(await createOnnxPhotoAnalyzer())),
);
