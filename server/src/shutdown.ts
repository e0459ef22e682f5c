import { once } from "node:events";

/** Stops a component after its work in progress has finished. */
export type StopFunction = () => Promise<void>;

/** Waits for SIGTERM or SIGINT, then calls `stopFunctions` in order. */
export async function stopOnSignal(stopFunctions: StopFunction[]): Promise<void> {
  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  for (const stop of stopFunctions) await stop();
}
