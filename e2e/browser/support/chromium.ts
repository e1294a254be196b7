import { existsSync } from "node:fs";
import path from "node:path";

import { chromium } from "playwright-core";

import { setting } from "../../../dev/setting";

function findOnPath(program: string) {
  return process.env.PATH?.split(path.delimiter)
    .map((folder) => path.join(folder, program))
    .find((file) => existsSync(file));
}

export function launchChromium() {
  const executablePath = setting("CHROMIUM_PATH") ?? findOnPath("chromium");
  if (!executablePath) {
    throw new Error(
      "There is no chromium on PATH. Install it, or set CHROMIUM_PATH.",
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
    ],
  });
}
