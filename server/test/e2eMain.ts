import { runDevServer } from "../dev/runDevServer.ts";
import { runCommand } from "../src/cli/runCommand.ts";
import { FakeReportGenerator } from "./support/FakeReportGenerator.ts";

await runCommand(() => runDevServer(async () => new FakeReportGenerator()));
