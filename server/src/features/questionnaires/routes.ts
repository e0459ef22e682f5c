import { z } from "zod";
import { defineRoute, type Route } from "../../http/route.ts";
import { isMinorUser } from "../account/profile.ts";
import { listQuestions } from "./questions.ts";
import { questionnaireInputSchema, questionSchema } from "./schemas.ts";
import { createQuestionnaire } from "./service.ts";

export const questionnaireRoutes: Route[] = [
  defineRoute({
    operationId: "listQuestions",
    method: "get",
    path: "/questions",
    summary: "List the questions for the user's age",
    response: z.array(questionSchema),
    handle: ({ clock }, { user }) => listQuestions(isMinorUser(user, clock.now())),
  }),
  defineRoute({
    operationId: "createQuestionnaire",
    method: "post",
    path: "/questionnaires",
    summary: "Save an answer to every question",
    rateLimit: "write",
    body: questionnaireInputSchema,
    status: 201,
    response: z.object({ id: z.uuid() }),
    handle: (dependencies, { user, body }) =>
      createQuestionnaire(dependencies, user.id, body.answers),
  }),
];
