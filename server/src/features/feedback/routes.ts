import { defineRoute, type Route } from "../../http/route.ts";
import { feedbackInputSchema } from "./schemas.ts";
import { createFeedback } from "./service.ts";

export const feedbackRoutes: Route[] = [
  defineRoute({
    operationId: "createFeedback",
    method: "post",
    path: "/feedback",
    summary: "Queue a feedback or contact message for support",
    body: feedbackInputSchema,
    status: 202,
    handle: (dependencies, { user, body }) => createFeedback(dependencies, user.id, body),
  }),
];
