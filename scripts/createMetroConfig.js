const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");
const EXCLUDED_DIRECTORIES = ["server/node_modules", "server/dist", "training", ".output"];

function createDirectoryPattern(directory) {
  const prefix = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);
}

/** Builds the Metro configuration that the production and dev project roots share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    config.resolver.blockList,
    EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "src/global.css"),
    configPath: path.join(REPOSITORY_ROOT, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
