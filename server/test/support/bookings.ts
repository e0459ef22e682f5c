import { vi } from "vitest";
import { runSendBookingJob } from "../../src/features/bookings/jobs.ts";
import type { BookingInput, BookingRequest } from "../../src/features/bookings/schemas.ts";
import { createTestPractice } from "./practices.ts";
import type { TestServer } from "./testServer.ts";
import type { TestUser } from "./users.ts";

export function buildBookingInput(practiceId: string, overrides: Partial<BookingInput> = {}) {
  return { practiceId, note: "Mornings", includeSummary: false, hasConsent: true, ...overrides };
}

export function postBooking(user: TestUser, practiceId: string, overrides?: Partial<BookingInput>) {
  return user.api.post("/bookings").send(buildBookingInput(practiceId, overrides));
}

/** Queues a request to a new practice. */
export async function createBooking(
  server: TestServer,
  user: TestUser,
  overrides?: Partial<BookingInput>,
): Promise<BookingRequest> {
  const practice = await createTestPractice(server.db);
  const { body } = await postBooking(user, practice.id, overrides).expect(201);
  return body;
}

export async function createFailedBooking(server: TestServer, user: TestUser) {
  const { id } = await createBooking(server, user);
  vi.spyOn(server.dependencies.mailer, "sendMail").mockResolvedValueOnce("failed");
  await runSendBookingJob(server.dependencies, id);
  return fetchBooking(user, id);
}

export function resendBooking(user: TestUser, bookingId: string) {
  return user.api.post(`/bookings/${bookingId}/resend`);
}

export async function fetchBooking(user: TestUser, bookingId: string) {
  const bookings: BookingRequest[] = (await user.api.get("/bookings").expect(200)).body;
  return bookings.find(({ id }) => id === bookingId)!;
}
