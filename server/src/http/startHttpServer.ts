import { once } from "node:events";
import { createServer, type RequestListener, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { StopFunction } from "../shutdown.ts";
import { SECOND_MS } from "../time/durations.ts";

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
/** Above the 60 s idle timeout of common proxies, so that they never reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

export interface HttpServer {
  port: number;
  stop: StopFunction;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  const stop = createDrainFunction(server);
  await once(server.listen(port, host), "listening").catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== "EADDRINUSE") throw cause;
    throw new Error(`Port ${port} is in use. Stop its process or set PORT.`, { cause });
  });
  return { port: (server.address() as AddressInfo).port, stop };
}

/** server.close() alone lets a busy keep-alive connection go on receiving requests. */
function createDrainFunction(server: Server): StopFunction {
  const pendingResponses = new Set<ServerResponse>();
  server.on("request", (_request, response) => {
    pendingResponses.add(response);
    response.on("close", () => {
      pendingResponses.delete(response);
      if (!server.listening) server.closeIdleConnections();
    });
  });

  return async () => {
    for (const response of pendingResponses) {
      if (!response.headersSent) response.setHeader("Connection", "close");
    }
    const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(server.close(), "close");
    clearTimeout(timer);
  };
}
