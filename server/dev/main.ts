import { runCommand } from "../src/cli/runCommand.ts";
import { loadReportGenerator } from "../src/productionDependencies.ts";
import { runDevServer } from "./runDevServer.ts";

await runCommand(() => runDevServer(loadReportGenerator));
