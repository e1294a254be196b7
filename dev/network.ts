import { once } from "node:events";
import { connect } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout as pause } from "node:timers/promises";

import { OperatorError } from "@jotwren/backend/command";
import { z } from "zod";

import { setting } from "./setting";

export type ServerPorts = { api: number; metro: number; preview: number };

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** This computer as a phone on the same network reaches it. */
export function lanHost(): string {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal);
  return setting("LAN_HOST") ?? lan?.address ?? "localhost";
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, "localhost");
  return once(socket, "connect")
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

export async function requireFreePort(
  settingName: string,
  fallback: number,
): Promise<number> {
  const { data: port } = portSchema.safeParse(setting(settingName) ?? fallback);
  if (port === undefined) {
    throw new OperatorError(
      `${settingName} must be a port number, such as ${fallback}.`,
    );
  }
  if (await isListening(port)) {
    throw new OperatorError(
      `Port ${port} is taken. Stop what is using it, or set ${settingName} to another port.`,
    );
  }
  return port;
}

/** The wait does not keep the process alive, since a server can fail and never listen. */
export async function untilListening(port: number): Promise<void> {
  while (!(await isListening(port))) await pause(200, null, { ref: false });
}
