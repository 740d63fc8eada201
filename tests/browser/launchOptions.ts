import { chromium } from "@playwright/test";

/** Chromium renders these address bar popups in every browser context, at about 1.5 s of CPU time. */
const OMNIBOX_FEATURES = "WebUIOmniboxPopup,WebUIOmniboxAimPopup";

async function readDefaultDisableFeaturesArg(launchOptions) {
  const browserServer = await chromium.launchServer({ ...launchOptions, host: "127.0.0.1" });
  const { spawnargs } = browserServer.process();
  await browserServer.close();
  return spawnargs.find((arg) => arg.startsWith("--disable-features="));
}

/** Chromium reads only the last `--disable-features` argument, so this one extends Playwright's. */
export async function disableOmniboxPopups(launchOptions) {
  const defaultArg = await readDefaultDisableFeaturesArg(launchOptions);
  return { ...launchOptions, args: [...launchOptions.args, `${defaultArg},${OMNIBOX_FEATURES}`] };
}
