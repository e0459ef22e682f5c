import type { SMTPServerOptions } from "smtp-server";
import { describe, expect, it, vi } from "vitest";
import { createLogger } from "../../src/logger.ts";
import type { Mail } from "../../src/mail/mailer.ts";
import { createSmtpMailer, type SmtpOptions } from "../../src/mail/smtpMailer.ts";
import { startTestRelay } from "../support/smtp.ts";

const MAIL: Mail = {
  id: "mail-1",
  to: "reception@example.com",
  replyTo: { name: "Sam Taylor", address: "sam@example.com" },
  subject: "Subject",
  text: "Text",
};

async function sendThroughRelay(relayOptions: SMTPServerOptions, auth?: SmtpOptions["auth"]) {
  const { port } = await startTestRelay(relayOptions);
  const options = { host: "127.0.0.1", port, auth, fromAddress: "requests@example.com" };
  return createSmtpMailer(options, createLogger("silent")).sendMail(MAIL);
}

function buildRefusingRelay(command: "greeting" | "RCPT TO" | "DATA", responseCode: number) {
  const error = Object.assign(new Error(`<${MAIL.to}> is refused`), { responseCode });
  const optionsByCommand: Record<typeof command, SMTPServerOptions> = {
    greeting: { onConnect: (_session, callback) => callback(error) },
    "RCPT TO": { onRcptTo: (_address, _session, callback) => callback(error) },
    DATA: {
      onData: (stream, _session, callback) => stream.resume().on("end", () => callback(error)),
    },
  };
  return optionsByCommand[command];
}

describe("sendMail", () => {
  it('resolves to "sent" when the relay accepts the mail', async () => {
    expect(await sendThroughRelay({})).toBe("sent");
  });

  it.each([
    ["RCPT TO", 550],
    ["DATA", 554],
  ] as const)('resolves to "failed" when %s is answered with %i', async (command, responseCode) => {
    expect(await sendThroughRelay(buildRefusingRelay(command, responseCode))).toBe("failed");
  });

  it.each([
    ["RCPT TO", 450],
    ["DATA", 451],
    ["greeting", 554],
  ] as const)(
    "rejects, for a retry, when %s is answered with %i",
    async (command, responseCode) => {
      const delivery = sendThroughRelay(buildRefusingRelay(command, responseCode));

      await expect(delivery).rejects.toThrow(`responseCode ${responseCode}`);
    },
  );

  it("omits the relay's reply, which quotes an address, from its error", async () => {
    const error = await sendThroughRelay(buildRefusingRelay("RCPT TO", 450)).catch(
      (cause) => cause,
    );

    expect(error.message).not.toContain("@");
    expect(error.cause).toBeUndefined();
  });

  it.each([
    ["does not offer STARTTLS", ["STARTTLS"]],
    ["has an untrusted certificate", []],
  ])("sends no credentials to a relay that %s", async (_name, disabledCommands) => {
    const onAuth = vi.fn();

    const delivery = sendThroughRelay(
      { disabledCommands, allowInsecureAuth: true, onAuth },
      { user: "toothnote", pass: "password" },
    );

    await expect(delivery).rejects.toThrow(/code (ETLS|ESOCKET)/);
    expect(onAuth).not.toHaveBeenCalled();
  });
});
