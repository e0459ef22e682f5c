import pg from "pg";
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs an allowlist of properties, because pg attaches row values to its errors. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const isDatabaseError = error instanceof pg.DatabaseError;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    // PostgreSQL quotes the parameter that it rejects, which may be a user's text.
    message: isDatabaseError ? error.message.replace(/".*"/s, '"[redacted]"') : error.message,
    constraint: isDatabaseError ? error.constraint : undefined,
    stack: error.stack?.replace(error.message, ""),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
