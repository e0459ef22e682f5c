import { describe, expect, it } from "vitest";
import { expectProblem } from "../support/problems.ts";
import { startServerVariant, startTestServer, type TestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

function startLimitedServer(trustedProxyCount: number) {
  const requestsPerMinute = { signIn: 2, search: 1, write: 1 };
  return startServerVariant(server, {
    settings: { ...server.dependencies.settings, trustedProxyCount, requestsPerMinute },
  });
}

/** Sends an invalid sign-in with each X-Forwarded-For value, and returns the statuses. */
async function attemptSignIns({ api }: TestServer, forwardedForValues: string[]) {
  const statuses = [];
  for (const value of forwardedForValues) {
    statuses.push((await api.post("/auth/google").set("X-Forwarded-For", value).send({})).status);
  }
  return statuses;
}

describe("the sign-in limit behind one proxy", () => {
  it("counts each client address separately", async () => {
    const addresses = ["203.0.113.1", "203.0.113.1", "203.0.113.1", "203.0.113.2"];

    expect(await attemptSignIns(await startLimitedServer(1), addresses)).toEqual([
      400, 400, 429, 400,
    ]);
  });

  it("ignores addresses that the client put before the proxy's entry", async () => {
    const values = [1, 2, 3].map((index) => `198.51.100.${index}, 203.0.113.1`);

    expect(await attemptSignIns(await startLimitedServer(1), values)).toEqual([400, 400, 429]);
  });

  it("counts the addresses of one IPv6 subnet together", async () => {
    const addresses = ["2001:db8::1", "2001:db8::2", "2001:db8::3"];

    expect(await attemptSignIns(await startLimitedServer(1), addresses)).toEqual([400, 400, 429]);
  });
});

describe("the sign-in limit without a proxy", () => {
  it("ignores X-Forwarded-For", async () => {
    const addresses = ["203.0.113.1", "203.0.113.2", "203.0.113.3"];

    expect(await attemptSignIns(await startLimitedServer(0), addresses)).toEqual([400, 400, 429]);
  });
});

describe.each(["/places?q=Leeds", "/practices?name=Park"])("the limit on GET %s", (path) => {
  it("refuses with the limit and Retry-After", async () => {
    const user = await createTestUser(await startLimitedServer(0));
    await user.api.get(path).expect(200);

    const request = user.api.get(path).expect("Retry-After", /^\d+$/);

    const { detail } = await expectProblem(request, 429, "rate_limited");
    expect(detail).toBe("search is limited to 1 requests a minute");
  });

  it("counts users at one address separately", async () => {
    const limitedServer = await startLimitedServer(0);
    await (await createTestUser(limitedServer)).api.get(path).expect(200);

    await (await createTestUser(limitedServer)).api.get(path).expect(200);
  });
});
