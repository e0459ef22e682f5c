import { fork } from "node:child_process";
import { once } from "node:events";
import { mapValues, noop } from "es-toolkit";
import { startHttpServer } from "../src/http/startHttpServer.ts";
import type { ProcessConfig } from "./runServerProcess.ts";
import { FREE_LOOPBACK_ADDRESS } from "./standIns/startStandIns.ts";

export interface ServerProcess {
  pid: number;
  url: string;
  hasExited: () => boolean;
  /** Resolves to the exit code, or to null when `signal` terminated the process. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Forks `entryUrl`, a module that calls runServerProcess, and waits until it has started. */
export async function startServerProcess(
  entryUrl: URL,
  config: ProcessConfig,
): Promise<ServerProcess> {
  const child = fork(entryUrl, {
    execArgv: ["--import", "tsx"],
    env: { ...process.env, ...mapValues(config, String) },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exitCode = new Promise<number | null>((resolve) => child.on("exit", resolve));
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;
  await Promise.race([once(child, "message"), exitCode]);
  if (!child.pid || hasExited()) {
    throw new Error(`The server process exited at start-up with code ${child.exitCode}`);
  }

  return {
    pid: child.pid,
    url: `http://127.0.0.1:${config.PORT}`,
    hasExited,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function findFreePort(): Promise<number> {
  const { port, stop } = await startHttpServer(noop, FREE_LOOPBACK_ADDRESS);
  await stop();
  return port;
}
