import { dayComments } from "@jotwren/database/schema/charts";
import { expect, test } from "vitest";

import { addStudent, button, field, openApp, signIn } from "./support/phone";
import { longPress, swipe } from "./support/touch";

const WEDNESDAYS_CELL = /^Starts work, Wednesday, /;

/** Last week, since all its days take marks whatever today is. */
async function openLastWeek() {
  const { page, db } = await openApp();
  await signIn(page);
  await addStudent(page, "Sam R.");
  await button(page, "Sam R.").tap();
  await button(page, "Notes and charts").tap();
  await button(page, "New chart").tap();
  await field(page, "Title").fill("Daily goals");
  await field(page, "Goal 1").fill("Starts work");
  await button(page, "Save").tap();
  await button(page, "Previous week").tap();
  return { page, db };
}

test("a comment reaches PostgreSQL when its sheet is swiped away", async () => {
  const { page, db } = await openLastWeek();
  await longPress(button(page, WEDNESDAYS_CELL));
  await field(page, "Day comment").fill("Settled after lunch.");

  await swipe(page.getByRole("heading", { name: /^Wednesday/ }), {
    yDistance: 300,
  });

  await expect
    .poll(() => db.select().from(dayComments), { timeout: 30_000 })
    .toMatchObject([{ text: "Settled after lunch." }]);
});

test("a swipe that starts on a cell changes the week without marking it", async () => {
  const { page } = await openLastWeek();

  await swipe(button(page, WEDNESDAYS_CELL), { xDistance: 150 });

  await page.getByText("2 weeks ago").waitFor();
  await button(page, "Next week").tap();
  await page.getByText(/^Last week/).waitFor();
  expect(await button(page, /, Not marked$/).count()).toBe(5);
});
