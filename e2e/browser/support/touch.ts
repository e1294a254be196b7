import type { Locator } from "playwright-core";

const LONG_PRESS_MS = 1000;

/** Playwright can only tap, so other gestures are asked of Chromium itself. */
async function fingerOn(target: Locator) {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on the screen.`);

  const page = target.page();
  return {
    devtools: await page.context().newCDPSession(page),
    touch: {
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
      gestureSourceType: "touch" as const,
    },
  };
}

export async function longPress(target: Locator) {
  const { devtools, touch } = await fingerOn(target);
  await devtools.send("Input.synthesizeTapGesture", {
    ...touch,
    duration: LONG_PRESS_MS,
  });
}

export async function swipe(
  target: Locator,
  distance: { xDistance?: number; yDistance?: number },
) {
  const { devtools, touch } = await fingerOn(target);
  await devtools.send("Input.synthesizeScrollGesture", {
    ...touch,
    ...distance,
  });
}
