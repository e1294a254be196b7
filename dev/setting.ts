import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

/** A value from the environment, or else from `envFile`. An empty one counts as unset. */
export function setting(name: string, envFile = ".env"): string | undefined {
  const file = new URL(`../${envFile}`, import.meta.url);
  const fromFile: NodeJS.Dict<string> = existsSync(file)
    ? { ...parseEnv(readFileSync(file, "utf8")) }
    : {};
  return process.env[name]?.trim() || fromFile[name] || undefined;
}
