import { generateKeyPairSync } from "node:crypto";
import { readFile } from "node:fs/promises";
import { parseEnv } from "node:util";
import { describe, expect, it } from "vitest";
import { readConfig } from "../../src/config.ts";

function generatePemKey(namedCurve: string) {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve });
  return privateKey.export({ type: "pkcs8", format: "pem" }).toString();
}

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/toothnote",
  PUBLIC_URL: "https://api.example.com",
  TRUSTED_PROXY_COUNT: "1",
  APPLE_CLIENT_ID: "com.example.signin",
  APPLE_TEAM_ID: "TEAM",
  APPLE_KEY_ID: "KEY",
  APPLE_PRIVATE_KEY: generatePemKey("P-256"),
  TOKEN_ENCRYPTION_KEY: "ab".repeat(32),
  GOOGLE_CLIENT_ID: "client",
  GOOGLE_CLIENT_SECRET: "secret",
  SMTP_HOST: "smtp.example.com",
  MAIL_FROM_ADDRESS: "requests@example.com",
  SUPPORT_EMAIL: "support@example.com",
  PHOTO_STORE: "disk",
  PHOTO_DIRECTORY: "/photos",
};

describe("readConfig", () => {
  it("defaults to one process for HTTP and jobs on loopback", () => {
    expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
      PROCESS_ROLE: "all",
      HOST: "127.0.0.1",
      PORT: 4000,
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))("names %s when it is empty", (name) => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: "" })).toThrow(`${name}: `);
  });

  it("names every missing variable in one line", () => {
    const namesInOrder = new RegExp(
      `^.*${Object.keys(REQUIRED_VARIABLES).slice(0, -1).join(".*")}.*$`,
    );

    expect(() => readConfig({})).toThrow(namesInOrder);
  });

  it.each([
    ["DATABASE_URL", "mysql://user:password@localhost", "must be a postgres:// URL"],
    ["PUBLIC_URL", "http://api.example.com", "must be an https:// URL"],
    ["TRUSTED_PROXY_COUNT", "true", "must be a number from 0 to 9"],
    ["APPLE_PRIVATE_KEY", "secret", "must be a PEM private key"],
    ["APPLE_PRIVATE_KEY", generatePemKey("P-384"), "must be a P-256 key"],
    ["TOKEN_ENCRYPTION_KEY", "secret", "must be 64 hexadecimal digits"],
    ["SMTP_USER", "toothnote", "must be set together with SMTP_PASSWORD"],
    ["PHOTO_STORE", "gcs", 'must be "disk" or "s3"'],
  ])("gives the rule, and not the value, for an invalid %s", (name, value, expectedRule) => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      new Error(`Invalid configuration. ${name}: ${expectedRule}`),
    );
  });

  it('requires the S3 variables when PHOTO_STORE is "s3"', () => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, PHOTO_STORE: "s3" })).toThrow(
      "S3_BUCKET: is required",
    );
  });

  it("reads a private key written on one line", () => {
    const APPLE_PRIVATE_KEY = REQUIRED_VARIABLES.APPLE_PRIVATE_KEY.replaceAll("\n", "\\n");

    const config = readConfig({ ...REQUIRED_VARIABLES, APPLE_PRIVATE_KEY });

    expect(config.APPLE_PRIVATE_KEY.type).toBe("private");
  });
});

it("lists every variable of the configuration in .env.example", async () => {
  const example = parseEnv(await readFile(new URL("../../.env.example", import.meta.url), "utf8"));

  const variableNames = Object.keys(readConfig(REQUIRED_VARIABLES));

  expect(Object.keys(example)).toEqual(expect.arrayContaining(variableNames));
});
