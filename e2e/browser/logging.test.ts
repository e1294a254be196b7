import { notes } from "@jotwren/database/schema/notes";
import { expect, test } from "vitest";

import {
  addStudent,
  button,
  cutOffApi,
  field,
  openApp,
  restoreApi,
  signIn,
  untilSynced,
} from "./support/phone";
import { longPress } from "./support/touch";

test("a Concern sent while the API is cut off arrives once, even after a restart", async () => {
  const { page, db } = await openApp();
  await signIn(page);
  await addStudent(page, "Sam R.");
  await cutOffApi(page);
  await button(page, "Sam R.").tap();
  await page.getByRole("radio", { name: "Concern" }).tap();
  await field(page, "Note").fill("Skipped lunch again.");
  await button(page, "Send").tap();
  await button(page, "1 waiting").waitFor();

  await page.reload();
  await button(page, "1 waiting").waitFor();
  await restoreApi(page);
  await untilSynced(page);

  expect(await db.select().from(notes)).toMatchObject([
    { kind: "concern", text: "Skipped lunch again." },
  ]);
});

test("a long-press on a student stores a Win", async () => {
  const { page, db } = await openApp();
  await signIn(page);
  await addStudent(page, "Sam R.");

  await longPress(button(page, "Sam R."));
  await button(page, "Sam R., 1 note today").waitFor();
  await untilSynced(page);

  expect(await db.select().from(notes)).toMatchObject([
    { kind: "win", text: "" },
  ]);
});
