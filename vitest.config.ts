import { defineConfig } from "vitest/config";

// The phone's screens run under Jest: see apps/mobile/jest.config.js.
export default defineConfig({
  test: {
    include: ["{apps/backend,packages,dev,e2e}/**/*.test.ts"],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
