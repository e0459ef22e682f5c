import type { SMTPServerOptions } from "smtp-server";
import { onTestFinished } from "vitest";
import { startSmtpSink } from "../../dev/standIns/smtpSink.ts";
import type { TestServer } from "./testServer.ts";

/** Starts another SMTP sink, until the current test ends. */
export async function startTestRelay(options?: SMTPServerOptions) {
  const relay = await startSmtpSink(options);
  onTestFinished(relay.stop);
  return relay;
}

export async function runDuringSmtpOutage(server: TestServer, operation: () => Promise<unknown>) {
  await server.smtpSink.stop();
  await operation().finally(server.smtpSink.restart);
}
