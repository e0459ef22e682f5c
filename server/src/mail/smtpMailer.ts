import { createTransport } from "nodemailer";
import type { Logger } from "pino";
import { z } from "zod";
import { SECOND_MS } from "../time/durations.ts";
import type { Mailer } from "./mailer.ts";

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpOptions {
  host: string;
  port: number;
  auth?: { user: string; pass: string };
  fromAddress: string;
}

/** Omits the error's message, which quotes email addresses. */
const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.int() }).partial().catch({});

export function createSmtpMailer(options: SmtpOptions, logger: Logger): Mailer {
  const { fromAddress, ...connection } = options;
  const transport = createTransport({
    ...connection,
    secure: connection.port === IMPLICIT_TLS_PORT,
    requireTLS: connection.auth !== undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: "Toothnote", address: fromAddress };
  const [, domain] = fromAddress.split("@");

  return {
    async sendMail({ id, to, replyTo, subject, text }) {
      try {
        await transport.sendMail({
          messageId: `<${id}@${domain}>`,
          from,
          to,
          replyTo: { ...replyTo, name: escapeEncodedWords(replyTo.name) },
          subject: escapeEncodedWords(subject),
          text,
        });
        return "sent";
      } catch (error) {
        const { code, responseCode = 0 } = smtpErrorSchema.parse(error);
        // A 5xx reply to the greeting, STARTTLS or AUTH is an outage, not a refusal of this mail.
        const isPermanent = responseCode >= 500 && (code === "EENVELOPE" || code === "EMESSAGE");
        const message = `SMTP delivery of ${id} failed: code ${code}, responseCode ${responseCode}`;
        if (!isPermanent) throw new Error(message);
        logger.error(message);
        return "failed";
      }
    },
  };
}

/** A receiver would decode an RFC 2047 word in a user's name, line breaks included. */
function escapeEncodedWords(headerText: string): string {
  return headerText.replaceAll("=?", "= ?");
}
