import { apiMock, buildProblem } from "@test/apiMock";

import { getErrorMessage } from "./errorMessages";
import { getAccount } from "./generated";
import { configureHttpClient } from "./httpClient";

configureHttpClient({ apiUrl: "", getSessionToken: () => "token", onSessionRejected: jest.fn() });

it.each([
  ["a known code", buildProblem("no_booking_email"), /doesn't take requests/],
  ["a reset date", buildProblem("allowance_used", { resetDate: "2027-02-01" }), /on 1 February/],
  [
    "a next request time",
    buildProblem("duplicate_booking", { nextRequestAt: "2027-01-10T09:41:00Z" }),
    /10 Jan 2027 at 09:41/,
  ],
  ["an unknown code", { code: "future_code", detail: "Internal detail" }, /^Something went wrong/],
  ["an HTML body", "<h1>Bad Gateway</h1>", /^Something went wrong/],
])(
  "returns the message for an error response with %s",
  async (_description, body, expectedMessage) => {
    apiMock.onGet("/account").reply(409, body);

    expect(await getAccount().catch(getErrorMessage)).toMatch(expectedMessage);
  },
);

it("returns the connection message for a timeout", async () => {
  apiMock.onGet("/account").timeout();

  expect(await getAccount().catch(getErrorMessage)).toMatch(/Check your connection/);
});
