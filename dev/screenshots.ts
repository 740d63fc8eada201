import { chromium, type Page } from "@playwright/test";

import { supabaseCli } from "./backend/instance";
import { startBackend } from "./backend/start";
import { chromiumOptions, exportWeb, PHONE, requireChromium, submitSignIn } from "./browser";
import { loadDemo } from "./demo/load";
import { PEOPLE } from "./demo/people";
import { serveWeb } from "./serveWeb";
import { main } from "./shell";

async function photograph(page: Page): Promise<void> {
  const tab = (name: string): Promise<void> => page.getByRole("tab", { name }).click();
  async function shoot(name: string, text: string): Promise<void> {
    await page.getByText(text).first().waitFor();
    await page.waitForTimeout(1_000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.goto("/sign-in");
  await submitSignIn(page, PEOPLE.consultant.email);
  await shoot("home", "Latest transactions");

  await tab("Statement");
  await page.getByRole("checkbox").nth(-2).click();
  await shoot("statement", "Closing balance");

  await tab("Home");
  await page.getByRole("button", { name: "Withdraw", exact: true }).click();
  await page.getByRole("textbox", { name: "Amount" }).fill("250.00");
  await shoot("new-withdrawal", "Net amount");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /on its way.*Approved/ }).click();
  await shoot("withdrawal", "Still to come");
}

// Takes the README's pictures from the demo club, on the tests' own Supabase.
main(async () => {
  await requireChromium();
  const backend = await startBackend("test", { wipe: true });
  const browser = await chromium.launch(chromiumOptions());
  try {
    await loadDemo(backend);
    await exportWeb(backend, ".cache/web-test");
    const baseURL = await serveWeb(".cache/web-test");
    await photograph(await browser.newPage({ ...PHONE, baseURL, deviceScaleFactor: 2 }));
  } finally {
    await browser.close();
    await supabaseCli("test", "stop");
  }
});
