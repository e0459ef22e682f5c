import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { HttpStatusCode } from "axios";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { AppState } from "react-native";

import { queryClient } from "@/api/queryClient";
import { subscribeToQueryCache } from "@/api/queryPersistence";
import { useServices } from "@/services/services";

function subscribeToConnectivity(apiUrl: string): () => void {
  // NetInfo's default reachabilityUrl is a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === HttpStatusCode.NoContent,
    // Android's own check ignores reachabilityUrl, and fails on some VPNs and on a local network.
    useNativeReachability: false,
  });
  // Both fields are null until NetInfo has measured them.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
}

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
  });
  return () => subscription.remove();
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { apiUrl } = useServices();
  useEffect(() => subscribeToConnectivity(apiUrl), [apiUrl]);
  useEffect(() => subscribeToAppState(), []);
  useEffect(() => subscribeToQueryCache(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
