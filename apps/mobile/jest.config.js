const CONFIG_TEST = "<rootDir>/test/appConfig.test.ts";

const PUBLISHED_UNCOMPILED = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@sentry/react-native",
  "expo",
  "lucide-react-native",
  "p-limit",
  "react-native",
  "standard-navigation",
  "yocto-queue",
];

function phoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: [CONFIG_TEST],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.mjs$": transform["\\.[jt]sx?$"],
      "\\.css$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${PUBLISHED_UNCOMPILED.join("|")})`,
    ],
    moduleNameMapper: {
      // The build that Metro bundles. The CommonJS one loads every native module there is.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      // The Node build. The phone's probes a fetch that Jest does not have.
      "^axios$": require.resolve("axios"),
    },
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/setUp.ts"],
    clearMocks: true,
    fakeTimers: {
      // From the first import on, since Sentry starts a timer as it loads.
      enableGlobally: true,
      doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
    },
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/compileStyles.js",
  // The default leaves a core idle, which on two cores is half of them.
  maxWorkers: "100%",
  // With an empty cache, the first test also compiles React Native.
  testTimeout: 60_000,
  projects: [
    phoneProject("ios"),
    phoneProject("android"),
    { displayName: "Config", testMatch: [CONFIG_TEST] },
  ],
};
