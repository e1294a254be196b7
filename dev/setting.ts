import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

const ENV_FILE = new URL("../.env", import.meta.url);

const fromFile: NodeJS.Dict<string> = existsSync(ENV_FILE)
  ? { ...parseEnv(readFileSync(ENV_FILE, "utf8")) }
  : {};

/** A value from the environment, or else from the root `.env`. An empty one counts as unset. */
export function setting(name: string): string | undefined {
  return process.env[name] || fromFile[name] || undefined;
}
