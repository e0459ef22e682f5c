import { apiMock } from "@test/apiMock";
import { buildUnfinishedReport } from "@test/factories";
import { READY_REPORT, REPORT_PATH } from "@test/newReportServer";

import { configureHttpClient } from "@/api/httpClient";

import { pollReport, REPORT_POLL_TIMEOUT_MS } from "./pollReport";

const PROCESSING_REPORT = buildUnfinishedReport({ status: "processing" });

beforeAll(() => {
  configureHttpClient({ apiUrl: "", getSessionToken: () => "token", onSessionRejected: jest.fn() });
});

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns a mock that receives the report or the error. */
function startPolling() {
  const onSettled = jest.fn();
  pollReport(READY_REPORT.id, new AbortController().signal).then(onSettled, onSettled);
  return onSettled;
}

it("resolves within 200 ms of a report that becomes ready in the first seconds", async () => {
  apiMock.onGet(REPORT_PATH).reply(200, PROCESSING_REPORT);
  const onSettled = startPolling();
  await jest.advanceTimersByTimeAsync(2001);

  apiMock.onGet(REPORT_PATH).reply(200, READY_REPORT);
  await jest.advanceTimersByTimeAsync(200);

  expect(onSettled).toHaveBeenCalledWith(READY_REPORT);
});

it("polls once a second after the first seconds", async () => {
  apiMock.onGet(REPORT_PATH).reply(200, PROCESSING_REPORT);
  startPolling();
  await jest.advanceTimersByTimeAsync(5000);
  apiMock.resetHistory();

  await jest.advanceTimersByTimeAsync(REPORT_POLL_TIMEOUT_MS - 5000);

  expect(apiMock.history.get).toHaveLength(85);
});

it("rejects after 90 seconds, and not before", async () => {
  apiMock.onGet(REPORT_PATH).reply(200, PROCESSING_REPORT);
  const onSettled = startPolling();

  await jest.advanceTimersByTimeAsync(89_999);
  expect(onSettled).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
});

it("polls again when the app was suspended past the timeout during a request", async () => {
  apiMock.onGet(REPORT_PATH).replyOnce(() => {
    jest.setSystemTime(Date.now() + 2 * REPORT_POLL_TIMEOUT_MS);
    return Promise.reject(new Error("The network connection was lost"));
  });
  apiMock.onGet(REPORT_PATH).reply(200, READY_REPORT);
  const onSettled = startPolling();

  await jest.runAllTimersAsync();

  expect(onSettled).toHaveBeenCalledWith(READY_REPORT);
});

it("rejects after three consecutive network errors", async () => {
  apiMock.onGet(REPORT_PATH).networkError();
  const onSettled = startPolling();

  await jest.runAllTimersAsync();

  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: "network_error" }));
  expect(apiMock.history.get).toHaveLength(3);
});
