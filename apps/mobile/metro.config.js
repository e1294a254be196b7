const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.ts"),
  // The default of 14 would put body text under 16 pt.
  inlineRem: 16,
  // tsconfig.json already names NativeWind's types.
  disableTypeScriptGeneration: true,
});
