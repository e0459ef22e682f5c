// Date assertions are written in UK local time.
process.env.TZ = "Europe/London";

const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "standard-navigation",
  "nativewind",
  "@gorhom",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    setupFilesAfterEnv: ["<rootDir>/test/setupMocks.ts", "<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/emptyModule.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    clearMocks: true,
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
