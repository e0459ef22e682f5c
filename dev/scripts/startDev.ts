import { existsSync } from "node:fs";
import { createServer } from "node:net";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortAvailable(port: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once("error", () => resolve(false));
    server.listen(Number(port), "127.0.0.1", () => server.close(() => resolve(true)));
  });
}

async function startDev(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const serverPort = process.env.PORT ?? "4000";
  const appPort = process.env.APP_PORT ?? "8081";

  if (!existsSync("server/node_modules")) {
    exitWithError("The server's packages are not installed. Run: npm ci --prefix server");
  }
  for (const [name, port] of Object.entries({ PORT: serverPort, APP_PORT: appPort })) {
    if (!(await isPortAvailable(port))) {
      exitWithError(`Port ${port} is in use. Stop its process or set ${name} to a free port.`);
    }
  }

  // The server reports an unreachable database itself, and its exit ends the run.
  const { result } = concurrently(
    [
      {
        command: "npm run dev --silent --prefix server",
        env: { HOST: isLan ? "0.0.0.0" : "127.0.0.1" },
      },
      {
        command: `wait-on tcp:127.0.0.1:${serverPort} && expo start dev --go --port ${appPort} --host ${isLan ? "lan" : "localhost"}`,
        env: {
          EXPO_PUBLIC_SERVER_PORT: serverPort,
          EXPO_PUBLIC_MAPS_STATIC_KEY: process.env.MAPS_STATIC_KEY,
          EXPO_OFFLINE: "1",
          // Headless mode skips the DevTools download, but also the QR code and the key commands.
          EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
        },
      },
    ],
    { raw: true, killOthersOn: ["success", "failure"], successCondition: "first" },
  );
  await result.catch(() => process.exit(1));
}

void startDev();
