import { describe, expect, it } from "vitest";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import { expectProblem } from "../support/problems.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";
import { operations } from "./operations.ts";
import { createSampleRequests, sendRequest } from "./sampleRequests.ts";

const server = await startTestServer();
await loadBundledGazetteer(server.db);
const { user: owner, getInput } = await createSampleRequests(server);
const otherUser = await createTestUser(server);

it("makes only sign-in and the health check public", () => {
  const publicPaths = operations.filter(({ isPublic }) => isPublic).map(({ path }) => path);

  expect(publicPaths.sort()).toEqual([
    "/auth/apple",
    "/auth/apple/callback",
    "/auth/google",
    "/auth/google/callback",
    "/health",
  ]);
});

describe.each(operations.filter(({ isPublic }) => !isPublic))("$operationId", (operation) => {
  it("returns 401 without a token", async () => {
    const request = sendRequest(server.api, operation, getInput(operation));

    await expectProblem(request, 401, "invalid_session");
  });

  it("returns 401 for an unknown token", async () => {
    const request = sendRequest(server.api, operation, getInput(operation));

    await expectProblem(request.auth("unknown", { type: "bearer" }), 401, "invalid_session");
  });
});

it.each(operations.filter(({ takesOwnedId }) => takesOwnedId))(
  "$operationId returns 404 for another user's id",
  async (operation) => {
    const request = sendRequest(otherUser.api, operation, getInput(operation));

    await expectProblem(request, 404, "not_found");
  },
);

it.each(["/reports", "/bookings"])("GET %s lists no row of another user", async (path) => {
  expect((await owner.api.get(path)).body).toHaveLength(1);

  await otherUser.api.get(path).expect(200, []);
});
