import NetInfo from "@react-native-community/netinfo";
import { advanceTimers } from "@test/advanceTimers";
import { apiMock } from "@test/apiMock";
import { buildAccount } from "@test/factories";
import { setAppState, setConnectivity, setOnline } from "@test/network";
import { renderApp } from "@test/render";
import { screen } from "@testing-library/react-native";

it("shows the offline banner only while offline", async () => {
  await renderApp({ url: "/more" });

  setOnline(false);
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();

  setOnline(true);
  expect(screen.queryByText("You're offline.")).not.toBeOnTheScreen();
});

it("treats unmeasured reachability as online", async () => {
  setConnectivity({ isConnected: null, isInternetReachable: null });

  await renderApp({ url: "/feedback" });

  expect(screen.queryByText("You're offline.")).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send feedback" })).toBeEnabled();
});

it("treats a network without internet access as offline", async () => {
  setConnectivity({ isConnected: true, isInternetReachable: false });

  await renderApp({ url: "/more" });

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

it("checks reachability against the server's health route", async () => {
  await renderApp({ url: "/more", services: { apiUrl: "https://api.example.com" } });

  const [{ reachabilityUrl, reachabilityTest, useNativeReachability }] = jest.mocked(
    NetInfo.configure,
  ).mock.calls[0];
  expect(useNativeReachability).toBe(false);
  expect(reachabilityUrl).toBe("https://api.example.com/health");
  expect(await reachabilityTest({ status: 204 })).toBe(true);
  expect(await reachabilityTest({ status: 200 })).toBe(false);
});

it("refetches stale data when the app returns to the foreground", async () => {
  apiMock.onGet("/account").reply(200, buildAccount({ displayName: "Sam Jones" }));
  await renderApp({ url: "/more" });

  setAppState("background");
  await advanceTimers(60_000);
  setAppState("active");

  expect(await screen.findByText("Sam Jones")).toBeOnTheScreen();
});
