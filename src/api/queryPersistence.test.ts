import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildPractice, buildReport } from "@test/factories";
import { readStoredText } from "@test/readStoredText";

import { queryClient } from "./queryClient";
import { queryKeys } from "./queryKeys";
import {
  clearQueryCache,
  QUERY_CACHE_KEY,
  restoreQueryCache,
  subscribeToQueryCache,
} from "./queryPersistence";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const reports = [buildReport()];
let unsubscribe: () => void;

async function restartAfter(elapsedMs: number) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  queryClient.clear();
  await restoreQueryCache();
}

beforeEach(async () => {
  jest.useFakeTimers();
  unsubscribe = subscribeToQueryCache();
  queryClient.setQueryData(queryKeys.reports, reports);
  await jest.runOnlyPendingTimersAsync();
});

afterEach(() => unsubscribe());

it("restores reports ten weeks later", async () => {
  await restartAfter(10 * WEEK_MS);

  expect(queryClient.getQueryData(queryKeys.reports)).toEqual(reports);
});

it("keeps reports whose last refetch failed", async () => {
  await queryClient.prefetchQuery({
    queryKey: queryKeys.reports,
    queryFn: () => Promise.reject(new Error("Network Error")),
    staleTime: 0,
  });
  queryClient.setQueryData(queryKeys.bookings, []);

  await restartAfter(1);

  expect(queryClient.getQueryData(queryKeys.reports)).toEqual(reports);
});

it("writes nothing for a search result", async () => {
  jest.mocked(AsyncStorage.setItem).mockClear();

  queryClient.setQueryData(queryKeys.practiceSearch("park"), [buildPractice()]);
  await jest.runOnlyPendingTimersAsync();

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it("leaves no data from a write that was pending when the cache was cleared", async () => {
  queryClient.setQueryData(queryKeys.bookings, []);
  queryClient.setQueryData(queryKeys.questions, []);

  await Promise.all([clearQueryCache(), jest.advanceTimersByTimeAsync(1)]);

  expect(await readStoredText()).not.toContain(reports[0].id);
});

it("starts empty when the stored cache is unreadable", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await AsyncStorage.setItem(QUERY_CACHE_KEY, "{truncated");

  await restartAfter(1);

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it("restores a cache in format version 1", async () => {
  const state = { data: reports, dataUpdatedAt: 1, status: "success", fetchStatus: "idle" };
  const queries = [{ queryKey: ["reports"], queryHash: '["reports"]', state }];
  await AsyncStorage.setItem(
    "toothnote.queryCache",
    JSON.stringify({ buster: "1", timestamp: 1, clientState: { mutations: [], queries } }),
  );

  await restartAfter(1);

  expect(queryClient.getQueryState(queryKeys.reports)).toMatchObject(state);
});
