import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import type { StopFunction } from "../../src/shutdown.ts";

export interface ReceivedMail {
  to: string;
  from: string;
  replyTo: string;
  messageId: string;
  subject: string;
  text: string;
}

export interface SmtpSink {
  port: number;
  /** In order of arrival. */
  messages: ReceivedMail[];
  stop: StopFunction;
  /** Listens on the same port again after `stop`. */
  restart: () => Promise<void>;
}

/** Accepts mail on a free loopback port and keeps it in memory. */
export async function startSmtpSink(options: SMTPServerOptions = {}): Promise<SmtpSink> {
  const messages: ReceivedMail[] = [];
  let smtpServer = await startSmtpServer(0, messages, options);
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    port,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    async restart() {
      smtpServer = await startSmtpServer(port, messages, options);
    },
  };
}

async function startSmtpServer(
  port: number,
  messages: ReceivedMail[],
  options: SMTPServerOptions,
): Promise<SMTPServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.push({
          to: session.envelope.rcptTo.map(({ address }) => address).join(", "),
          from: mail.from?.value[0]?.address ?? "",
          replyTo: mail.replyTo?.value.map(({ address }) => address).join(", ") ?? "",
          messageId: mail.messageId ?? "",
          subject: mail.subject ?? "",
          text: mail.text ?? "",
        });
        callback();
      }, callback);
    },
    ...options,
  });
  smtpServer.on("error", (error) => console.warn(`SMTP sink connection error: ${error.message}`));
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  return smtpServer;
}
