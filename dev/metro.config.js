const path = require("node:path");

const { createMetroConfig } = require("../scripts/createMetroConfig");

// NativeWind evaluates the working directory's app.config.ts, which requires these variables.
process.loadEnvFile(path.join(__dirname, "../.env.example"));

module.exports = createMetroConfig(__dirname);
