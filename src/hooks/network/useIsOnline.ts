import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Returns false only when the device is known to have no connection. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
