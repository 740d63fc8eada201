import type { LaunchOptions, Page } from "@playwright/test";

import { PASSWORD } from "./backend/holders";
import { appSettings, type Backend } from "./backend/instance";
import { capture, findProgram } from "./shell";

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US" };

const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ?? findProgram("chromium", "chromium-browser", "google-chrome");

/** Installs Chromium where that takes no password, as in a Debian container. Elsewhere it says how to get it. */
export async function requireChromium(): Promise<void> {
  if (!findChromium() && process.getuid?.() === 0 && findProgram("apt-get")) {
    console.log("Installing Chromium");
    await capture("apt-get", ["update"]);
    await capture("apt-get", ["install", "--yes", "chromium", "fonts-roboto"], {
      DEBIAN_FRONTEND: "noninteractive",
    });
  }
  chromiumOptions();
}

export function chromiumOptions(...args: string[]): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      "Chromium is missing. Install it (apt-get install chromium), or set CHROMIUM_PATH to Chrome",
    );
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic", ...args] };
}

/** The production web build, pointed at a local backend. */
export async function exportWeb(
  backend: Backend,
  folder: string,
  env: Record<string, string> = {},
): Promise<void> {
  await capture("expo", ["export", "--platform", "web", "--output-dir", folder], {
    ...appSettings(backend),
    EXPO_NO_DOTENV: "1",
    ...env,
  });
}

/** From the Sign in screen. */
export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}
