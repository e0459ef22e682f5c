import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import type { StopFunction } from "../shutdown.ts";
import { SECOND_MS } from "../time/durations.ts";

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

export interface HttpServer {
  port: number;
  stop: StopFunction;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, "listening").catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== "EADDRINUSE") throw cause;
    throw new Error(`Port ${port} is in use. Stop its process or set PORT.`, { cause });
  });

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearTimeout(timer);
    },
  };
}
