import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
// On Android, SymbolView sets state when its font loads, which is outside act().
jest.mock("expo-symbols", () => ({ SymbolView: () => null }));

// expo-router's testing library installs Reanimated's mock, which lacks useReducedMotion.
require("expo-router/testing-library");
require("react-native-reanimated").useReducedMotion = jest.fn(() => false);
