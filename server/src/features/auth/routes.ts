import { formBodyParser } from "../../http/bodyParsers.ts";
import { definePublicRoute, defineRoute, type Route } from "../../http/route.ts";
import { buildAppReturnUrl, exchangeGoogleCallback } from "./callbacks.ts";
import {
  appleCallbackSchema,
  appleSignInSchema,
  googleCallbackSchema,
  googleSignInSchema,
  signInResultSchema,
} from "./schemas.ts";
import { revokeSession } from "./sessions.ts";
import { signIn } from "./signIn.ts";

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: "signInWithApple",
    method: "post",
    path: "/auth/apple",
    summary: "Exchange an Apple ID token for a session",
    rateLimit: "signIn",
    body: appleSignInSchema,
    response: signInResultSchema,
    handle: (dependencies, { body }) => signIn(dependencies, "apple", body),
  }),
  definePublicRoute({
    operationId: "signInWithGoogle",
    method: "post",
    path: "/auth/google",
    summary: "Exchange a Google ID token for a session",
    rateLimit: "signIn",
    body: googleSignInSchema,
    response: signInResultSchema,
    handle: (dependencies, { body }) => signIn(dependencies, "google", body),
  }),
  definePublicRoute({
    operationId: "receiveAppleCallback",
    method: "post",
    path: "/auth/apple/callback",
    summary: "Redirect Apple's form post to the app",
    rateLimit: "signIn",
    bodyParser: formBodyParser,
    body: appleCallbackSchema,
    status: 303,
    handle: ({ settings }, { body }) => buildAppReturnUrl(settings, body),
  }),
  definePublicRoute({
    operationId: "receiveGoogleCallback",
    method: "get",
    path: "/auth/google/callback",
    summary: "Exchange Google's code and redirect to the app",
    rateLimit: "signIn",
    query: googleCallbackSchema,
    status: 303,
    handle: async (dependencies, { query }) =>
      buildAppReturnUrl(dependencies.settings, await exchangeGoogleCallback(dependencies, query)),
  }),
  defineRoute({
    operationId: "revokeSession",
    method: "delete",
    path: "/auth/session",
    summary: "Revoke the session token",
    status: 204,
    handle: ({ db }, { tokenHash }) => revokeSession(db, tokenHash),
  }),
];
