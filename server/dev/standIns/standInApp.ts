import cors from "cors";
import express, { type Express } from "express";
import type { LocalIdentityProvider } from "./identityProvider.ts";
import { drawMapImage, mapQuerySchema } from "./mapImage.ts";
import type { SmtpSink } from "./smtpSink.ts";

/** Admits the browser preview, which runs on another loopback port. A phone needs no CORS. */
export const previewCors = cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 });

export function createStandInApp(
  identityProvider: LocalIdentityProvider,
  smtpSink: SmtpSink,
): Express {
  return express()
    .use(previewCors)
    .use(identityProvider.router)
    .get("/", (_request, response) =>
      response.sendFile("inbox.html", { root: import.meta.dirname }),
    )
    .get("/mail", (_request, response) => response.json(smtpSink.messages))
    .get("/staticmap", async (request, response) => {
      response.type("png").send(await drawMapImage(mapQuerySchema.parse(request.query)));
    });
}
