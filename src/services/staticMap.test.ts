import { Platform } from "react-native";

import { buildMapQuery, createGoogleStaticMap, type MapView } from "./staticMap";

jest.mock("expo-constants", () => ({
  expoConfig: { ios: { bundleIdentifier: "test.ios" }, android: { package: "test.android" } },
}));

const VIEW: MapView = {
  lat: 53.797,
  lng: -1.547,
  isApproximate: false,
  width: 392.7,
  height: 231,
  colorScheme: "light",
};

it("requests the platform's key with its restriction headers", () => {
  const staticMap = createGoogleStaticMap({
    iosKey: "ios-key",
    androidKey: "android-key",
    androidCertificateSha1: "AB12",
  });

  const { uri, headers } = staticMap.getImageSource(VIEW);

  expect(uri).toBe(
    `https://maps.googleapis.com/maps/api/staticmap?${buildMapQuery(VIEW)}&key=${Platform.OS}-key`,
  );
  expect(headers).toEqual(
    Platform.OS === "ios"
      ? { "X-Ios-Bundle-Identifier": "test.ios" }
      : { "X-Android-Package": "test.android", "X-Android-Cert": "AB12" },
  );
});

it("puts a marker on an exact location", () => {
  expect(buildMapQuery(VIEW).get("markers")).toBe("color:0x07786e|53.797,-1.547");
});

it("shows the district without a marker for an approximate location", () => {
  const query = buildMapQuery({ ...VIEW, isApproximate: true });

  expect(query.has("markers")).toBe(false);
  expect(Object.fromEntries(query)).toMatchObject({ center: "53.797,-1.547", zoom: "12" });
});

it("rounds the size to whole points", () => {
  expect(buildMapQuery(VIEW).get("size")).toBe("393x231");
});

it("keeps the aspect ratio of a view that is wider than the API's limit", () => {
  expect(buildMapQuery({ ...VIEW, width: 800, height: 200 }).get("size")).toBe("640x160");
});
