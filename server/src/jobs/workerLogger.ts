import { Logger as WorkerLogger } from "graphile-worker";
import type { Level, Logger } from "pino";

// graphile-worker logs every completed job at "info".
const LEVELS: Record<string, Level> = { error: "error", warning: "warn", info: "debug" };

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LEVELS[level] ?? "trace"](message));
}
