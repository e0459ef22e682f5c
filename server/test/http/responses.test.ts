import type { Response } from "supertest";
import { beforeAll, describe, expect, it } from "vitest";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import { buildOpenApiDocument } from "../../src/http/openApi.ts";
import { routes } from "../../src/routes.ts";
import { startTestServer } from "../support/testServer.ts";
import { openApiDocument, operations } from "./operations.ts";
import { createSampleRequests, sendRequest } from "./sampleRequests.ts";

const server = await startTestServer();
await loadBundledGazetteer(server.db);

const PRIVATE_DATA_PATTERNS = {
  storageKey: /storageKey|\.jpg/,
  base64Jpeg: /\/9j\//,
  serializedBuffer: /"Buffer"/,
  bookingEmail: /bookingEmail|reception-/,
};

it("has an openapi.json that matches the routes", () => {
  expect(openApiDocument).toEqual(JSON.parse(JSON.stringify(buildOpenApiDocument(routes))));
});

describe.each(operations)("the response of $operationId", (operation) => {
  let response: Response;

  beforeAll(async () => {
    const { user, getInput } = await createSampleRequests(server);
    response = await sendRequest(user.api, operation, getInput(operation));
  });

  it("has the documented status and exactly the documented fields", () => {
    const schema = routes.find(
      ({ operationId }) => operationId === operation.operationId,
    )!.response;

    expect(response.status).toBe(operation.successStatus);
    // parse() removes undocumented fields.
    expect(response.body).toEqual(schema ? schema.parse(response.body) : {});
  });

  it("holds no photo bytes, storage key or booking email", () => {
    for (const pattern of Object.values(PRIVATE_DATA_PATTERNS)) {
      expect(response.text).not.toMatch(pattern);
    }
  });

  it("forbids caching", () => {
    expect(response.headers["cache-control"]).toBe("no-store");
  });
});
