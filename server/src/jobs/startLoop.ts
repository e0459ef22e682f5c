import { setTimeout } from "node:timers/promises";
import { noop } from "es-toolkit";
import type { Logger } from "pino";
import type { StopFunction } from "../shutdown.ts";

export interface LoopOptions {
  name: string;
  /** The pause between the end of one iteration and the start of the next. */
  intervalMs: number;
  logger: Logger;
}

/** Repeats `runIteration`, also after an error. Stopping aborts `signal` and awaits the iteration. */
export function startLoop(
  { name, intervalMs, logger }: LoopOptions,
  runIteration: (signal: AbortSignal) => Promise<void>,
): StopFunction {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runIteration(signal).catch((error: unknown) => {
        logger.error({ err: error }, `${name} failed`);
      });
      await setTimeout(intervalMs, undefined, { signal }).catch(noop);
    }
  }

  const completion = runUntilAborted();
  return () => {
    controller.abort();
    return completion;
  };
}
