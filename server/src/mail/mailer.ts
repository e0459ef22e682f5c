export interface MailContent {
  subject: string;
  /** Mail has no HTML part, so users' text cannot become markup. */
  text: string;
}

export interface Mail extends MailContent {
  /** The local part of the Message-ID. Constant across retries, so receivers can deduplicate. */
  id: string;
  to: string;
  replyTo: { name: string; address: string };
}

/** "sent" means that the relay accepted the mail; "failed" that it refused it permanently. */
export type DeliveryStatus = "sent" | "failed";

export interface Mailer {
  /** Rejects on a temporary failure. */
  sendMail(mail: Mail): Promise<DeliveryStatus>;
}
