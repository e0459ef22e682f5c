import { apiMock, buildProblem, getRequestBodies, replyNever } from "@test/apiMock";
import { buildAccount } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { screen, waitFor } from "@testing-library/react-native";

import type { IdentityProvider } from "@/services/identityProvider";

const CREDENTIAL = { idToken: "id-token", nonce: "raw-nonce" };

function renderWelcome(
  requestCredential: IdentityProvider["requestCredential"] = async () => CREDENTIAL,
) {
  return renderApp({ account: null, services: { identityProvider: { requestCredential } } });
}

it("shows the guidance disclaimer", async () => {
  await renderWelcome();

  expect(screen.getByText(/guidance, not a diagnosis/)).toBeOnTheScreen();
});

it.each([
  ["Apple", "/auth/apple"],
  ["Google", "/auth/google"],
])("exchanges the %s credential for a stored session and opens Home", async (providerName, url) => {
  apiMock.onPost(url).reply(200, { sessionToken: "new-token", account: buildAccount() });
  const { services } = await renderWelcome();

  await pressButton(`Continue with ${providerName}`);

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(getRequestBodies("post", url)).toEqual([CREDENTIAL]);
  expect(await services.sessionTokenStorage.readToken()).toBe("new-token");
});

it("opens profile setup for an account without a profile", async () => {
  const account = buildAccount({ isProfileComplete: false });
  apiMock.onPost("/auth/google").reply(200, { sessionToken: "new-token", account });
  await renderWelcome();

  await pressButton("Continue with Google");

  await waitFor(() => expect(screen).toHavePathname("/profile-setup"));
});

it("disables both providers while signing in", async () => {
  await renderWelcome(replyNever);

  await pressButton("Continue with Apple");

  expect(await screen.findByRole("button", { name: "Signing in…" })).toBeBusy();
  expect(screen.getByRole("button", { name: "Continue with Google" })).toBeDisabled();
});

it("shows a retry message and stores nothing when the server refuses the ID token", async () => {
  apiMock.onPost("/auth/apple").reply(401, buildProblem("invalid_id_token"));
  const { services } = await renderWelcome();

  await pressButton("Continue with Apple");

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn't sign you in/);
  expect(await services.sessionTokenStorage.readToken()).toBeNull();
});

it("shows a retry message when the provider refuses", async () => {
  await renderWelcome(() => Promise.reject(new Error("access_denied")));

  await pressButton("Continue with Google");

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn't sign you in/);
});

it("shows a connection message when the server is unreachable", async () => {
  apiMock.onPost("/auth/google").networkError();
  await renderWelcome();

  await pressButton("Continue with Google");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Check your connection/);
});

it("shows no error and sends no request when the user cancels", async () => {
  await renderWelcome(async () => null);

  await pressButton("Continue with Apple");

  expect(await screen.findByRole("button", { name: "Continue with Apple" })).toBeEnabled();
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

it("disables sign-in with the reason while offline", async () => {
  setOnline(false);
  await renderWelcome();

  expect(screen.getByText("Connect to the internet to sign in.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue with Apple" })).toBeDisabled();
});

it("opens Urgent help while signed out and offline", async () => {
  setOnline(false);
  await renderWelcome();

  await pressButton(/Urgent help/);

  expect(screen.getByRole("button", { name: "Call 111" })).toBeEnabled();
});
