import type { Page } from "playwright-core";
import { expect, onTestFinished } from "vitest";

import { launchChromium } from "./chromium";
import { startSite, TEACHER } from "./site";

const API_CALLS = "**/api/**";

/** Opens the app in a phone-sized touch browser, with a server of its own. An uncaught error fails the test. */
export async function openApp() {
  const site = await startSite();
  onTestFinished(site.stop);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
  });
  const uncaught: Error[] = [];
  page.on("pageerror", (error) => uncaught.push(error));
  onTestFinished(() => expect(uncaught).toEqual([]));

  await page.goto(site.url);
  return { page, db: site.db };
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function field(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** The app itself still loads, as it would from a phone's storage. */
export async function cutOffApi(page: Page) {
  await page.route(API_CALLS, (route) => route.abort("connectionrefused"));
}

export async function restoreApi(page: Page) {
  await page.unroute(API_CALLS);
}

export async function signIn(page: Page) {
  await field(page, "E-mail").fill(TEACHER.email);
  await field(page, "Password").fill(TEACHER.password);
  await button(page, "Sign in").tap();
}

export async function addStudent(page: Page, displayName: string) {
  await button(page, "+ Student").tap();
  await field(page, "Display name").fill(displayName);
  await button(page, "Save").tap();
  await button(page, displayName).waitFor();
  await untilSynced(page);
}

/** For Home, whose badge goes once nothing is waiting. */
export async function untilSynced(page: Page) {
  await button(page, /^\d+ waiting$/).waitFor({ state: "hidden" });
}
