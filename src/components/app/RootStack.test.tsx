import { buildAccount } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { screen, userEvent } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { redirectSystemPath } from "@/app/+native-intent";

it.each(["/", "/profile", "/reports/1"])("redirects %s to Welcome when signed out", async (url) => {
  await renderApp({ url, account: null });

  expect(screen).toHavePathname("/welcome");
});

it("redirects to profile setup until the profile is complete", async () => {
  await renderApp({ url: "/bookings", account: buildAccount({ isProfileComplete: false }) });

  expect(screen).toHavePathname("/profile-setup");
});

it.each([
  ["Home", "/"],
  ["Reports", "/reports"],
  ["Clinics", "/clinics"],
  ["Bookings", "/bookings"],
])("opens and selects the %s tab", async (name, expectedPath) => {
  await renderApp({ url: "/more" });

  await userEvent.press(screen.getByRole("tab", { name }));

  expect(screen).toHavePathname(expectedPath);
  expect(screen.getByRole("tab", { name })).toBeSelected();
});

it.each([
  ["/about", buildAccount(), "/"],
  ["/urgent-help", null, "/welcome"],
])("goes back to the start from a deep link to %s", async (url, account, expectedPath) => {
  await renderApp({ url, account });

  await pressButton("Back");

  expect(screen).toHavePathname(expectedPath);
});

it.each([
  ["/", buildAccount()],
  ["/welcome", null],
])("leads from an unknown route to %s", async (expectedPath, account) => {
  await renderApp({ url: "/no-such-route", account });

  await pressButton("Go to the start");

  expect(screen).toHavePathname(expectedPath);
});

it("does not navigate for the OAuth return URL", () => {
  expect(redirectSystemPath({ path: "toothnote://auth-callback?state=a&id_token=b" })).toBeNull();
  expect(redirectSystemPath({ path: "toothnote://bookings" })).toBe("toothnote://bookings");
});

it("shows the error boundary after a render error, and recovers on Retry", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp({ url: "/more", account: buildAccount({ displayName: 1 }) });
  expect(screen.getByText(/ran into a problem/)).toBeOnTheScreen();
  logError.mockRestore();

  queryClient.setQueryData(queryKeys.account, buildAccount());
  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});
