import { defineRoute, type Route } from "../../http/route.ts";
import { accountSchema, profileInputSchema } from "./schemas.ts";
import { deleteAccount, getAccount, updateProfile } from "./service.ts";

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: "getAccount",
    method: "get",
    path: "/account",
    summary: "Get the profile and the monthly allowance",
    response: accountSchema,
    handle: (dependencies, { user }) => getAccount(dependencies, user),
  }),
  defineRoute({
    operationId: "updateProfile",
    method: "put",
    path: "/account/profile",
    summary: "Save the profile",
    body: profileInputSchema,
    response: accountSchema,
    handle: (dependencies, { user, body }) => updateProfile(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: "deleteAccount",
    method: "delete",
    path: "/account",
    summary: "Delete the photos, then the rest of the account",
    status: 204,
    handle: (dependencies, { user }) => deleteAccount(dependencies, user.id),
  }),
];
