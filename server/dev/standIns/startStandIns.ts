import cors from "cors";
import express from "express";
import { startHttpServer } from "../../src/http/startHttpServer.ts";
import type { StopFunction } from "../../src/shutdown.ts";
import { createLocalIdentityProvider, type LocalIdentityProvider } from "./identityProvider.ts";
import { drawMapImage, mapQuerySchema } from "./mapImage.ts";
import { startSmtpSink, type SmtpSink } from "./smtpSink.ts";

export const FREE_LOOPBACK_ADDRESS = { host: "127.0.0.1", port: 0 };

/** Admits the browser preview, which runs on another loopback port. A phone needs no CORS. */
export const previewCors = cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 });

export interface StandIns {
  url: string;
  identityProvider: LocalIdentityProvider;
  smtpSink: SmtpSink;
  stop: StopFunction;
}

/** Starts the SMTP sink, and serves the identity provider, inbox and map image at `address`. */
export async function startStandIns(address = FREE_LOOPBACK_ADDRESS): Promise<StandIns> {
  const smtpSink = await startSmtpSink();
  const identityProvider = await createLocalIdentityProvider();
  const app = express()
    .use(previewCors)
    .use(identityProvider.router)
    .get("/", (_request, response) =>
      response.sendFile("inbox.html", { root: import.meta.dirname }),
    )
    .get("/mail", (_request, response) => response.json(smtpSink.messages))
    .get("/staticmap", async (request, response) => {
      response.type("png").send(await drawMapImage(mapQuerySchema.parse(request.query)));
    });
  const httpServer = await startHttpServer(app, address);

  return {
    url: `http://127.0.0.1:${httpServer.port}`,
    identityProvider,
    smtpSink,
    async stop() {
      await Promise.all([httpServer.stop(), smtpSink.stop()]);
    },
  };
}
