import { exec } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import type { TestProject } from "vitest/node";

import { EXPO_ENV } from "../../../dev/expoEnv";

declare module "vitest" {
  interface ProvidedContext {
    previewFolder: string;
  }
}

/** Builds the preview once per run. It looks for its API under /api, wherever it is served. */
export async function setup(project: TestProject) {
  const folder = await mkdtemp(path.join(tmpdir(), "jotwren-preview-"));
  await promisify(exec)(`npx expo export --output-dir "${folder}"`, {
    cwd: path.join(project.config.root, "dev/preview"),
    env: {
      ...process.env,
      ...EXPO_ENV,
      // Vitest has set it to "test".
      NODE_ENV: "production",
      EXPO_PUBLIC_API_URL: "/api",
    },
  });
  project.provide("previewFolder", folder);

  return () => rm(folder, { recursive: true });
}
