import { noop } from "es-toolkit";
import { describe, expect, it, onTestFinished } from "vitest";
import { FREE_LOOPBACK_ADDRESS } from "../../dev/standIns/startStandIns.ts";
import { startHttpServer } from "../../src/http/startHttpServer.ts";
import { createLatch } from "../support/concurrency.ts";

describe("startHttpServer", () => {
  it("names a port that is in use", async () => {
    const { port, stop } = await startHttpServer(noop, FREE_LOOPBACK_ADDRESS);
    onTestFinished(stop);

    await expect(startHttpServer(noop, { host: "127.0.0.1", port })).rejects.toThrow(
      `Port ${port} is in use. Stop its process or set PORT.`,
    );
  });

  it("answers a request in progress when stopped, and closes its keep-alive connection", async () => {
    const responseLatch = createLatch();
    const { port, stop } = await startHttpServer(
      (_request, response) => void responseLatch.wait().then(() => response.end("complete")),
      FREE_LOOPBACK_ADDRESS,
    );
    const request = fetch(`http://127.0.0.1:${port}`);
    await responseLatch.waitForCaller();

    const shutdown = stop();
    responseLatch.release();
    const [response] = await Promise.all([request, shutdown]);

    expect(await response.text()).toBe("complete");
    expect(response.headers.get("Connection")).toBe("close");
  });
});
