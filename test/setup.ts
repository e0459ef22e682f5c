import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { useAppearanceStore } from "@/stores/appearanceStore";
import { clearUserData } from "@/stores/clearUserData";
import { useSessionStore } from "@/stores/sessionStore";

import { apiMock } from "./apiMock";
import { installNetInfoMock } from "./network";
import { createTestServices } from "./testServices";

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => void act(notify));

// The cache persister is a singleton, and a dropped fake timer would block its later writes.
afterEach(async () => {
  if ("clock" in setTimeout) await act(() => jest.advanceTimersByTimeAsync(1));
});

beforeEach(async () => {
  jest.useRealTimers();
  apiMock.reset();
  installNetInfoMock();
  onlineManager.setOnline(true);
  await clearUserData(createTestServices());
  useSessionStore.setState(useSessionStore.getInitialState());
  useAppearanceStore.setState(useAppearanceStore.getInitialState());
  await AsyncStorage.clear();
});
