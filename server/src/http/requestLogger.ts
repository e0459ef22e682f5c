import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the operationId and not the URL, whose query holds typed locations and OAuth codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      logger.info(
        {
          method: request.method,
          operationId: response.locals.operationId,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        "Request completed",
      );
    });
    next();
  };
}
