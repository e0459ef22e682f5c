import type { Generated, Selectable } from "kysely";
import type { BookingStatus } from "../features/bookings/schemas.ts";
import type { FeedbackKind } from "../features/feedback/schemas.ts";

export interface MessageTables {
  bookingRequests: {
    id: Generated<string>;
    userId: string;
    practiceId: string;
    reportId: string | null;
    note: string;
    includeSummary: boolean;
    status: BookingStatus;
    createdAt: Date;
    queuedAt: Date;
    nextRequestAt: Date;
    sentAt: Date | null;
  };
  feedback: {
    id: Generated<string>;
    userId: string;
    kind: FeedbackKind;
    body: string;
    status: Generated<"queued" | "sent" | "failed">;
    createdAt: Date;
  };
}

export type BookingRow = Selectable<MessageTables["bookingRequests"]>;
