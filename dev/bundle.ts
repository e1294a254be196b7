import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

import { z } from "zod";

import { EXPO_ENV } from "./expoEnv";
import { setting } from "./setting";

const NOT_PRODUCT_CODE = /\/(dev|test|e2e|bench)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Our own files in a platform's bundle, as paths from the repository's root. */
function bundledFiles(platform: string): string[] {
  const folder = `apps/mobile/dist/_expo/static/js/${platform}`;
  return readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .map((name) => JSON.parse(readFileSync(`${folder}/${name}`, "utf8")))
    .flatMap((map) => sourceMapSchema.parse(map).sources)
    .filter((source) => !source.includes("node_modules/"));
}

const apiUrl =
  setting("EXPO_PUBLIC_API_URL", "apps/mobile/.env") ??
  "https://jotwren.invalid";

const { status } = spawnSync("expo export --source-maps", {
  cwd: "apps/mobile",
  env: {
    ...process.env,
    ...EXPO_ENV,
    APP_VARIANT: "production",
    EXPO_PUBLIC_API_URL: apiUrl,
  },
  shell: true,
  stdio: "inherit",
});
if (status !== 0) process.exit(1);

for (const platform of ["ios", "android"]) {
  const strays = bundledFiles(platform).filter((file) =>
    NOT_PRODUCT_CODE.test(file),
  );
  if (strays.length > 0) {
    console.error(`The ${platform} bundle must not hold ${strays.join(", ")}.`);
    process.exit(1);
  }
}
console.log(`Both bundles hold only product code. They talk to ${apiUrl}.`);
