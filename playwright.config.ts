import { defineConfig } from "@playwright/test";

import { chromiumOptions, PHONE } from "./dev/browser";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/setup.ts",
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    ...PHONE,
    timezoneId: "UTC",
    // A page that was loaded while offline needs this to reach the local backend afterwards.
    permissions: ["local-network-access"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(
      "--use-fake-device-for-media-stream",
      "--deny-permission-prompts",
      // A test's page lives for seconds, in which the optimizing compilers cost more than they save.
      "--js-flags=--no-opt --no-maglev --liftoff-only",
    ),
  },
  projects: [
    { name: "holders", testIgnore: "club.spec.ts" },
    // These change the club's settings and terms, which every holder sees.
    { name: "club", testMatch: "club.spec.ts", dependencies: ["holders"], workers: 1 },
  ],
});
