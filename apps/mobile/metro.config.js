const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// These are written into the code that Metro caches, so an export would keep their old values.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_SENTRY_DSN,
].join();

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.ts"),
  // The default of 14 would put body text under 16 pt.
  inlineRem: 16,
  // tsconfig.json already names NativeWind's types.
  disableTypeScriptGeneration: true,
});
