import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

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
  stop: () => Promise<void>;
}

/** Accepts mail on loopback and keeps it in memory. A `port` of 0 selects a free port. */
export async function startSmtpSink(port = 0, options: SMTPServerOptions = {}): Promise<SmtpSink> {
  const messages: ReceivedMail[] = [];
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
  const server = smtpServer.listen(port, "127.0.0.1");
  await once(server, "listening");

  return {
    port: (server.address() as AddressInfo).port,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
