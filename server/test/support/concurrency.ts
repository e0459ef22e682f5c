import { countBy, range } from "es-toolkit";
import type { Response } from "supertest";
import { vi } from "vitest";
import type { TestServer } from "./testServer.ts";

/** Several times the size of the connection pool. */
export const PARALLEL_REQUEST_COUNT = 50;

export function sendInParallel<Result>(sendRequest: (index: number) => PromiseLike<Result>) {
  return Promise.all(range(PARALLEL_REQUEST_COUNT).map(sendRequest));
}

export function countStatuses(responses: Response[]) {
  return countBy(responses, (response) => response.status);
}

export function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
  return vi.waitUntil(getResult, { timeout: 50_000, interval: 25 });
}

/** Suspends the callers of `wait` until `release` is called. */
export function createLatch() {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const wait = vi.fn(() => released);
  return { wait, release, waitForCaller: () => waitUntil(() => wait.mock.calls.length > 0) };
}

/** Suspends the next call of an async method, before its body runs, until the latch is released. */
export function suspendNextCall<Name extends string>(
  target: Record<Name, (...args: never[]) => Promise<unknown>>,
  methodName: Name,
) {
  const latch = createLatch();
  const method = target[methodName];
  target[methodName] = async (...args) => {
    target[methodName] = method;
    await latch.wait();
    return method.apply(target, args);
  };
  return latch;
}

export function waitForBlockedQuery({ pool }: TestServer) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `);
    return rowCount;
  });
}
