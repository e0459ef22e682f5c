import { apiMock, buildProblem } from "@test/apiMock";
import { buildAccount, buildReport } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { readStoredText } from "@test/readStoredText";
import { renderApp, TEST_SESSION_TOKEN } from "@test/render";
import { createTestServices } from "@test/testServices";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { getAccount } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { createDraft } from "@/helpers/questionnaire/reportDraft";

import { setDraft } from "./reportDraftStore";
import { useSessionStore } from "./sessionStore";

const USER_DATA_PATTERN = /dark marks|Sam Taylor|questionIndex/;

async function signOut() {
  await pressButton("Sign out");
  await userEvent.press(screen.getAllByRole("button", { name: "Sign out" })[1]);
}

async function deleteAccount() {
  apiMock.onDelete("/account").reply(204);
  await pressButton("Delete account");
  await pressButton("Delete my account");
}

async function expectFailedAccountRequest() {
  await act(() => expect(getAccount()).rejects.toThrow());
}

async function rejectSessionToken() {
  apiMock.onGet("/account").reply(401, buildProblem("invalid_session"));
  await expectFailedAccountRequest();
}

it.each([
  ["sign-out", signOut],
  ["account deletion", deleteAccount],
  ["a 401", rejectSessionToken],
])("clears the token, cache, draft and photo files on %s", async (_description, endSession) => {
  const { services } = await renderApp({ url: "/more" });
  const deleteAllPhotos = jest.spyOn(services.photoFiles, "deleteAllPhotos");
  queryClient.setQueryData(queryKeys.reports, [buildReport()]);
  setDraft(createDraft("photo"));
  await waitFor(async () => expect(await readStoredText()).toContain("dark marks"));

  await endSession();

  await waitFor(async () => expect(await readStoredText()).not.toMatch(USER_DATA_PATTERN));
  expect(screen).toHavePathname("/welcome");
  expect(queryClient.getQueryData(queryKeys.reports)).toBeUndefined();
  expect(await services.sessionTokenStorage.readToken()).toBeNull();
  expect(deleteAllPhotos).toHaveBeenCalled();
});

it("revokes the token on sign-out, and signs out even when that request fails", async () => {
  apiMock.onDelete("/auth/session").networkError();
  await renderApp({ url: "/more" });

  await signOut();

  expect(apiMock.history.delete[0].headers.Authorization).toBe(`Bearer ${TEST_SESSION_TOKEN}`);
  expect(screen).toHavePathname("/welcome");
});

it("explains an expired session on Welcome", async () => {
  await renderApp({ url: "/more" });

  await rejectSessionToken();

  expect(screen.getByRole("alert")).toHaveTextContent(/You've been signed out/);
});

it("stays signed in after a network failure", async () => {
  apiMock.onGet("/account").networkError();
  await renderApp({ url: "/more" });

  await expectFailedAccountRequest();

  expect(screen).toHavePathname("/more");
});

it("ignores a 401 that answers an earlier session's request", async () => {
  apiMock.onGet("/account").reply(() => {
    useSessionStore.setState({ sessionToken: "newer-token" });
    return [401, buildProblem("invalid_session")];
  });
  await renderApp({ url: "/more" });

  await expectFailedAccountRequest();

  expect(screen).toHavePathname("/more");
});

it("drops data that a late response cached between two sessions", async () => {
  apiMock.onPost("/auth/google").reply(200, { sessionToken: "new-token", account: buildAccount() });
  await renderApp({ account: null });
  queryClient.setQueryData(queryKeys.reports, [buildReport()]);

  await pressButton("Continue with Google");

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(queryClient.getQueryData(queryKeys.reports)).toBeUndefined();
});

it("shows Welcome when reading the token throws", async () => {
  const { sessionTokenStorage } = createTestServices();
  jest.spyOn(sessionTokenStorage, "readToken").mockRejectedValue(new Error("Could not decrypt"));

  await renderApp({ services: { sessionTokenStorage } });

  expect(await screen.findByRole("button", { name: "Continue with Apple" })).toBeOnTheScreen();
});
