const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

module.exports = defineConfig([
  globalIgnores(["server", "training", ".output", "**/.expo", "**/dist", "src/api/generated"]),
  expoConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.tsx", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./index.tsx"], from: ["./dev", "./test", "./e2e", "./server"] },
            { target: "./src/!(app|components)/**", from: ["./src/app", "./src/components"] },
            {
              target: "./src/{api,helpers,services,stores}/**",
              from: ["./src/hooks", "./src/providers"],
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/helpers/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
  {
    // jest.mock factories and NativeWind's untyped preset load through require().
    files: ["test/setup*.ts", "tailwind.config.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
