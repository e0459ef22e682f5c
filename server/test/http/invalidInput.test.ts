import { cloneDeep, flattenObject } from "es-toolkit";
import { set } from "es-toolkit/compat";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { loadBundledGazetteer } from "../../src/features/places/loadBundledGazetteer.ts";
import { expectProblem } from "../support/problems.ts";
import { startTestServer } from "../support/testServer.ts";
import { operations, type Operation } from "./operations.ts";
import { createSampleRequests, sendRequest, startRequest } from "./sampleRequests.ts";

const server = await startTestServer();
await loadBundledGazetteer(server.db);
const { user, getInput } = await createSampleRequests(server);

const SEED = 20270115;

/** Values that SQL, full-text search, URLs or JavaScript objects treat specially. */
const SPECIAL_STRINGS = [
  ...["", "   ", "abc\0", "'; --", "%_\\", "a & !b | (c:*", "__proto__", "constructor"],
  ...["0000-00-00", "9999-12-31", "a".repeat(3000), "a ".repeat(50), "💥💥💥", "LS1 4", "..."],
  "00000000-0000-4000-8000-000000000000",
];

const valueArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: "binary-ascii" }),
  fc.string({ minLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function listFieldPaths(operation: Operation) {
  const { body, ...urlInput } = getInput(operation);
  const bodyPaths = Object.keys(body ?? {}).map((name) => `body.${name}`);
  const nestedPaths = body?.answers ? ["body.answers.0.questionId", "body.answers.0.value.0"] : [];
  return [...Object.keys(flattenObject(urlInput)), ...bodyPaths, ...nestedPaths];
}

/** Reverts earlier samples, so that a limit or a conflict does not shield the handler. */
async function resetLimits() {
  await server.db.deleteFrom("dailyUsage").execute();
  await server.db.deleteFrom("bookingRequests").where("status", "=", "queued").execute();
}

const fields = operations.flatMap((operation) =>
  listFieldPaths(operation).map((fieldPath) => ({ ...operation, fieldPath })),
);

it.each(fields)("$operationId returns no 5xx for any $fieldPath", async (operation) => {
  const property = fc.asyncProperty(valueArbitrary, async (value) => {
    const input = set(cloneDeep(getInput(operation)), operation.fieldPath, value);

    const response = await sendRequest(user.api, operation, input);

    expect(response.status).toBeLessThan(500);
    if (response.ok) await resetLimits();
  });

  const examples = SPECIAL_STRINGS.map((value): [string] => [value]);
  await fc.assert(property, { seed: SEED, numRuns: 50, examples });
});

describe.each(operations.filter(({ mediaType }) => mediaType))("$operationId", (operation) => {
  it("returns 4xx for arbitrary bytes under any content type and encoding", async () => {
    const headersArbitrary = fc.record({
      "Content-Type": fc.constantFrom(
        "application/json",
        "application/json; charset=utf-7",
        "multipart/form-data",
        "multipart/form-data; boundary=x",
        "text/plain",
        ";",
      ),
      "Content-Encoding": fc.constantFrom("identity", "gzip", "br", "unknown"),
    });
    const property = fc.asyncProperty(
      headersArbitrary,
      fc.string({ unit: "binary" }),
      async (headers, body) => {
        const request = startRequest(user.api, operation, getInput(operation));

        expect((await request.set(headers).send(body)).clientError).toBe(true);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 30 });
  });
});

describe.each(operations.filter(({ mediaType }) => mediaType === "application/json"))(
  "$operationId",
  (operation) => {
    const sendJson = (body: string) =>
      startRequest(user.api, operation, getInput(operation)).type("json").send(body);

    it("returns 400 for malformed JSON", async () => {
      await expectProblem(sendJson('{"note": '), 400, "invalid_request");
    });

    it("returns 413 with the limit for a body above 64 KB", async () => {
      const request = sendJson(JSON.stringify({ note: "a".repeat(65_536) }));

      expect((await expectProblem(request, 413, "body_too_large")).detail).toContain("65536");
    });
  },
);

describe.each(operations.filter(({ path }) => path.includes("{id}")))(
  "$operationId",
  (operation) => {
    it.each(["%00", "%E0%A4%A"])("returns 400 for the id %s", async (id) => {
      const request = user.api[operation.method](operation.path.replace("{id}", id));

      await expectProblem(request, 400, "invalid_request");
    });
  },
);
