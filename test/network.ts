import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

type Connectivity = Pick<NetInfoState, "isConnected" | "isInternetReachable">;

const listeners = new Set<NetInfoChangeHandler>();
let connectivity: Connectivity;

export function installNetInfoMock(): void {
  connectivity = { isConnected: true, isInternetReachable: true };
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listeners.add(listener);
    listener(connectivity as NetInfoState);
    return () => listeners.delete(listener);
  });
}

export function setConnectivity(nextConnectivity: Connectivity): void {
  connectivity = nextConnectivity;
  act(() => listeners.forEach((listener) => listener(connectivity as NetInfoState)));
}

/** Works before and after rendering. */
export function setOnline(isOnline: boolean): void {
  setConnectivity({ isConnected: isOnline, isInternetReachable: isOnline });
}

/** Sends `appState` to every AppState listener that is still subscribed. */
export function setAppState(appState: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    ([eventName], index) =>
      eventName === "change" && results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => subscribedCalls.forEach(([, listener]) => listener(appState)));
}
