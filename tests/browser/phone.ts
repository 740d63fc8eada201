import { test as base, expect } from "@playwright/test";

import { submitSignIn } from "../../dev/browser";
import { PASSWORD } from "../support/backend";
import { disableOmniboxPopups } from "./launchOptions";

export { expect };

/** One device, driven by what its holder can see. */
function phoneOn(page, errors) {
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    // Chromium logs each refused or cut request itself, whatever the app makes of it.
    if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
      errors.push(message.text());
  });
  // The tabs behind the one in front stay laid out, and are only inert.
  const inFront = (locator) => locator.and(page.locator(":not([inert] *):visible"));
  const role = (kind) => (name) => inFront(page.getByRole(kind, { name, exact: true }));
  const phone = {
    page,
    button: role("button"),
    field: role("textbox"),
    radio: role("radio"),
    checkbox: role("checkbox"),
    heading: role("heading"),
    text: (text) => inFront(page.getByText(text)).first(),
    part: (id) => inFront(page.getByTestId(id)),
    sees: (text, options) => expect(phone.text(text)).toBeVisible(options),
    reads: (label, value) => expect(phone.part(`line ${label}`)).toHaveText(label + value),
    tap: (name) => phone.button(name).click(),
    tab: (name) => role("tab")(name).click(),
    signIn: async (holder, password) => {
      await page.goto("/sign-in");
      await submitSignIn(page, holder.email, password);
      await phone.sees("Available ·");
    },
    /** Leaves the app and comes back, which syncs. */
    revisit: async () => {
      for (const state of ["hidden", "visible"]) {
        await page.evaluate(async (value) => {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
          await new Promise(requestAnimationFrame);
        }, state);
      }
    },
    /** Airplane mode. The app's own files still load, as they would from a phone's storage. */
    setOffline: async (offline) => {
      const context = page.context();
      await context.route(`${new URL(page.url()).origin}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(offline);
    },
    /** From Home, as far as a filled-in Confirm step. */
    draft: async (amount) => {
      await phone.tap("Withdraw");
      await phone.field("Amount").fill(amount);
      await phone.tap("Continue");
      await phone.field("Password").fill(PASSWORD);
    },
    scroll: (id, top) =>
      phone.part(id).evaluate((element, y) => {
        const scroller = [element, ...element.querySelectorAll("*")].find((each) =>
          /auto|scroll/.test(getComputedStyle(each).overflowY),
        );
        scroller.scrollTop = y;
      }, top),
    sign: async (points) => {
      const { x, y } = await page.getByRole("img", { name: "Signature pad" }).boundingBox();
      for (let i = 0; i < points; i++) {
        await page.mouse.move(x + 30 + i * 6, y + 110 + Math.round(50 * Math.sin(i / 2)));
        if (i === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },
  };
  return phone;
}

export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => provide(await disableOmniboxPopups(launchOptions)),
    { scope: "worker" },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
  errors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, "the browser console").toEqual([]);
  },
  phone: async ({ page, errors }, provide) => {
    await provide(phoneOn(page, errors));
    for (const owner of [page, page.context()])
      await owner.unrouteAll({ behavior: "ignoreErrors" });
  },
  secondPhone: async ({ browser, errors }, provide) => {
    const context = await browser.newContext();
    await provide(phoneOn(await context.newPage(), errors));
    await context.close();
  },
});

const CORS = { "access-control-allow-origin": "*" };

/** Ways for a call to go wrong, as handlers for `page.route`. */
export const faults = {
  /** The server does the work, and its answer never arrives. */
  lostReply: async (route) => {
    await route.fetch();
    await route.abort();
  },
  lostRequest: (route) => route.abort(),
  hang: () => {},
  status:
    (status, json = { message: "Refused on the way" }) =>
    (route) =>
      route.fulfill({ status, json, headers: CORS }),
};
