import assert from "node:assert/strict";
import { buildAnswers } from "../../dev/buildAnswers.ts";
import { insertReadyReport } from "../../dev/insertReadyReport.ts";
import { buildBookingInput, createFailedBooking } from "../support/bookings.ts";
import { authorizeInBrowser } from "../support/oauthFlows.ts";
import { createTestPractice } from "../support/practices.ts";
import { createReport, TEST_JPEG, uploadPhotos } from "../support/reports.ts";
import type { TestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";
import type { Operation } from "./operations.ts";

export const TYPED_LOCATION = "Harrogate";

export interface RequestInput {
  params?: { id: unknown };
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

/**
 * Creates a user with one row of each kind, and a request that succeeds for that user for each
 * operation. The database must hold the bundled gazetteer.
 */
export async function createSampleRequests(server: TestServer) {
  const user = await createTestUser(server);
  const practice = await createTestPractice(server.db);
  const draft = await uploadPhotos(user, (await createReport(user)).id, ["front"]);
  const reportId = await insertReadyReport(server.db, user.id, { readyAt: new Date("2026-12-06") });
  const failedBooking = await createFailedBooking(server, user);
  const places = await user.api.get("/places").query({ q: TYPED_LOCATION }).expect(200);
  const criteria = {
    placeId: places.body[0].placeId,
    priority: "treatment",
    treatment: "Fillings",
  };
  await user.api.put(`/reports/${reportId}/match-criteria`).send(criteria).expect(200);
  const booking = buildBookingInput(practice.id, { reportId, includeSummary: true });
  const callbackFields = { state: "sample-state", code: "sample-code" };

  const inputsByOperationId: Record<string, RequestInput> = {
    checkHealth: {},
    signInWithApple: { body: (await authorizeInBrowser(server, "apple")).credentials },
    signInWithGoogle: { body: (await authorizeInBrowser(server, "google")).credentials },
    receiveAppleCallback: { body: { ...callbackFields, id_token: "sample-token" } },
    receiveGoogleCallback: { query: callbackFields },
    revokeSession: {},
    getAccount: {},
    updateProfile: { body: user.profile },
    deleteAccount: {},
    listQuestions: {},
    createQuestionnaire: { body: { answers: buildAnswers(["pain.severe"]) } },
    startReport: { body: { questionnaireId: draft.questionnaireId, mode: "photo" } },
    listReports: {},
    getReport: { params: { id: reportId } },
    discardReport: { params: { id: draft.id } },
    uploadPhoto: { params: { id: draft.id }, body: { slot: "upper", photo: TEST_JPEG } },
    searchPlaces: { query: { q: TYPED_LOCATION } },
    setMatchCriteria: { params: { id: reportId }, body: criteria },
    getMatches: { query: { reportId } },
    searchPractices: { query: { name: practice.name } },
    getPractice: { params: { id: practice.id } },
    previewBooking: { body: booking },
    createBooking: { body: booking },
    listBookings: {},
    resendBooking: { params: { id: failedBooking.id } },
    createFeedback: { body: { kind: "contact", body: "My gums are sore" } },
  };

  function getInput({ operationId }: Operation) {
    const input = inputsByOperationId[operationId];
    assert(input, `inputsByOperationId must have an entry for ${operationId}`);
    return input;
  }
  return { user, getInput };
}

export function sendRequest(api: TestServer["api"], operation: Operation, input: RequestInput) {
  const request = startRequest(api, operation, input);
  if (!operation.mediaType) return request;
  if (operation.mediaType !== "multipart/form-data") {
    return request.type(operation.mediaType).send(input.body);
  }
  for (const [name, value] of Object.entries(input.body ?? {})) {
    if (Buffer.isBuffer(value)) request.attach(name, value, "photo.jpg");
    else request.field(name, convertToText(value));
  }
  return request;
}

/** Returns the request without its body. */
export function startRequest(
  api: TestServer["api"],
  { method, path }: Operation,
  { params, query = {} }: RequestInput,
) {
  const id = encodeURIComponent(convertToText(params?.id));
  return api[method](path.replace("{id}", id)).query(query);
}

function convertToText(value: unknown) {
  return typeof value === "string" ? value : String(JSON.stringify(value));
}
