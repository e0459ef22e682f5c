import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import createExpoConfig from "../app.config";

const exampleVariables = parseEnv(readFileSync(".env.example", "utf8"));

function readAppConfig(overrides: Record<string, string> = {}) {
  Object.assign(process.env, exampleVariables, overrides);
  return createExpoConfig({ config: {} }).extra.app;
}

it.each(Object.keys(exampleVariables))("fails with the name %s when it is blank", (name) => {
  expect(() => readAppConfig({ [name]: " " })).toThrow(`${name} must be set`);
});

it("rejects a cleartext API_URL", () => {
  expect(() => readAppConfig({ API_URL: "http://api.example.com" })).toThrow("API_URL must start");
});

it("removes a trailing slash from API_URL", () => {
  expect(readAppConfig({ API_URL: "https://api.example.com/" }).apiUrl).toBe(
    "https://api.example.com",
  );
});

it("removes the colons from ANDROID_CERTIFICATE_SHA1", () => {
  expect(readAppConfig().staticMap.androidCertificateSha1).toMatch(/^[0-9A-F]{40}$/);
});

it.each([
  ["development", true],
  ["production", false],
])("in the %s profile sets NSAllowsLocalNetworking to %s", (profile, isAllowed) => {
  Object.assign(process.env, exampleVariables, { EAS_BUILD_PROFILE: profile });

  expect(createExpoConfig({ config: {} }).ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: isAllowed,
  });
});
