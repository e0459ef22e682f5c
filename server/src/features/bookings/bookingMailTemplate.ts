import dayjs from "dayjs";
import type { MailContent } from "../../mail/mailer.ts";
import { quoteText } from "../../mail/quoteText.ts";
import { getUkDate } from "../../time/ukCalendar.ts";
import type { Profile } from "../account/profile.ts";
import type { ReadyReport } from "../reports/schemas.ts";

export interface BookingMailFields {
  profile: Pick<Profile, "displayName" | "email">;
  practiceName: string;
  note: string;
  /** Present only when the user chose to attach the summary. */
  report?: ReadyReport;
}

export function renderBookingMail(fields: BookingMailFields): MailContent {
  const { profile, practiceName, note, report } = fields;
  const paragraphs = [
    `Dear ${practiceName},`,
    "A patient would like to book an appointment with you. Please reply to this email to offer " +
      "a time, or to say if you can't see them. Your reply goes straight to them.",
    `Name: ${profile.displayName}\nEmail: ${profile.email}`,
    note && `Preferred days and times, in their words:\n${quoteText(note)}`,
    report && renderSummary(report),
    "Thank you,\nToothnote",
    "Toothnote sent this request at the patient's wish and with their consent. " +
      "No appointment is booked until you confirm it with them.",
  ];
  return {
    subject: `Appointment request from ${profile.displayName}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}

function renderSummary({ mode, readyAt, score, findings }: ReadyReport): string {
  const date = dayjs(getUkDate(new Date(readyAt))).format("D MMMM YYYY");
  const source = mode === "photo" ? "answers and photos" : "answers";
  return [
    `They chose to share this summary of their Toothnote report of ${date}. It is guidance ` +
      `made from their ${source}, not a diagnosis, and is worded as they saw it.`,
    "",
    `Score: ${score} out of 100`,
    ...findings.map((finding) => `- ${finding}`),
  ].join("\n");
}
