import { z } from "zod";
import { uuidParamsSchema } from "../../http/fieldSchemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { listBookings } from "./queries.ts";
import {
  bookingInputSchema,
  bookingPreviewInputSchema,
  bookingPreviewSchema,
  bookingRequestSchema,
} from "./schemas.ts";
import { createBooking, previewBooking, resendBooking } from "./service.ts";

export const bookingRoutes: Route[] = [
  defineRoute({
    operationId: "previewBooking",
    method: "post",
    path: "/bookings/preview",
    summary: "Get the exact email that a request would send",
    body: bookingPreviewInputSchema,
    response: bookingPreviewSchema,
    handle: ({ db }, { user, body }) => previewBooking(db, user, body),
  }),
  defineRoute({
    operationId: "createBooking",
    method: "post",
    path: "/bookings",
    summary: "Queue a booking request",
    body: bookingInputSchema,
    status: 201,
    response: bookingRequestSchema,
    handle: (dependencies, { user, body }) => createBooking(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: "listBookings",
    method: "get",
    path: "/bookings",
    summary: "List booking requests, newest first",
    response: z.array(bookingRequestSchema),
    handle: ({ db }, { user }) => listBookings(db, user.id),
  }),
  defineRoute({
    operationId: "resendBooking",
    method: "post",
    path: "/bookings/:id/resend",
    summary: "Queue a failed request again",
    rateLimit: "write",
    params: uuidParamsSchema,
    response: bookingRequestSchema,
    handle: (dependencies, { user, params }) => resendBooking(dependencies, user.id, params.id),
  }),
];
