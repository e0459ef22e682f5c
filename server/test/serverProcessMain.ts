import { runServerProcess } from "../dev/runServerProcess.ts";
import { FakeReportGenerator } from "./support/FakeReportGenerator.ts";

await runServerProcess(async () => new FakeReportGenerator());
