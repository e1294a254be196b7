import { defaultExclude, defineConfig } from "vitest/config";

// The phone's screens run under Jest: see apps/mobile/jest.config.js.
export default defineConfig({
  test: {
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: "100%",
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "node",
          include: ["{apps/backend,packages,dev,e2e}/**/*.test.ts"],
          exclude: [...defaultExclude, "e2e/browser/**"],
        },
      },
      {
        extends: true,
        test: {
          name: "browser",
          include: ["e2e/browser/*.test.ts"],
          globalSetup: "e2e/browser/support/exportPreview.ts",
          testTimeout: 90_000,
        },
      },
    ],
  },
});
