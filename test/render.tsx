import { act } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";

import type { Account } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { ToastHost } from "@/components/app/ToastHost";
import { AppProviders } from "@/providers/AppProviders";
import type { Services } from "@/services/services";

import { buildAccount } from "./factories";
import { createTestServices } from "./testServices";

export const TEST_SESSION_TOKEN = "test-session-token";

interface RenderOptions {
  url?: string;
  /** The cached account of the signed-in user. Null stores neither an account nor a token. */
  account?: Account | null;
  services?: Partial<Services>;
}

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  { url = "/", account = buildAccount(), services: serviceOverrides }: RenderOptions,
): Promise<{ services: Services }> {
  const services = createTestServices(serviceOverrides);
  if (account) {
    await services.sessionTokenStorage.writeToken(TEST_SESSION_TOKEN);
    queryClient.setQueryData(queryKeys.account, account);
  }
  renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // Lets the providers restore the cache and the session.
  await act(async () => {});
  return { services };
}

/** Renders the real route tree with its guards. Timers are fake from here on. */
export function renderApp(options: RenderOptions = {}): Promise<{ services: Services }> {
  return renderRoutes("./src/app", options);
}

function TestLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}

/**
 * Renders `element` at `route` (such as "reports/[id]/index") with the app's providers. Every other
 * path is an empty screen, for `toHavePathname` assertions. Timers are fake from here on.
 */
export function renderScreen(
  element: ReactElement,
  { route = "index", ...options }: RenderOptions & { route?: string } = {},
): Promise<{ services: Services }> {
  return renderRoutes(
    { _layout: TestLayout, index: () => null, "[...path]": () => null, [route]: () => element },
    options,
  );
}
