import type { Session } from "./route.ts";

declare global {
  namespace Express {
    interface Locals {
      /** Set once a route matches. */
      operationId?: string;
      /** Set on authenticated routes only. */
      session?: Session;
    }
  }
}
