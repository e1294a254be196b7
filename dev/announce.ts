import type { Login } from "./logins";
import { type ServerPorts, untilListening } from "./network";

/** Metro builds on the first request, and a browser would show a blank page meanwhile. */
async function buildPreview(url: string): Promise<void> {
  console.log("Building the preview. The first time takes about a minute.");
  const page = await (await fetch(url)).text();
  for (const [script] of page.matchAll(/(?<=<script src=")[^"]+/g)) {
    await (await fetch(new URL(script, url))).arrayBuffer();
  }
}

export async function announceWhenReady(
  host: string,
  ports: ServerPorts,
  logins: Login[],
): Promise<void> {
  const previewUrl = `http://localhost:${ports.preview}`;
  await Promise.all(Object.values(ports).map(untilListening));
  await buildPreview(previewUrl);

  const loginLines = logins.map(
    ({ email, password }) => `${email} / ${password}`,
  );
  console.log(`
Jotwren is running. Ctrl-C stops it.

  Browser preview    ${previewUrl}
  Metro for a phone  http://${host}:${ports.metro}
  API                http://${host}:${ports.api}

Test logins:

  ${loginLines.join("\n  ") || "None: this database has accounts of its own."}
`);
}
