import { globSync, mkdirSync, writeFileSync } from "node:fs";

import { type Backend, supabaseCli } from "./backend/instance";
import { startBackend } from "./backend/start";
import { exportWeb, requireChromium } from "./browser";
import { checkNativeSettings, checkPhoneBundles } from "./phoneBuilds";
import { chooseSteps, main, run } from "./shell";

// `npm test` runs every step. `npm test -- browser -g "check 5"` runs one, and hands it the rest.
const [only, ...extra] = process.argv.slice(2);

let started: Promise<Backend> | undefined;
function backend(): Promise<Backend> {
  return (started ??= startBackend("test", { wipe: true }).then((fresh) => {
    mkdirSync(".cache", { recursive: true });
    writeFileSync(".cache/test-backend.json", JSON.stringify(fresh));
    return fresh;
  }));
}

// The app's own timers outlive its tests, hence the forced exit.
const jest = (...args: string[]): Promise<void> =>
  run("jest", [...extra, "--forceExit", "--selectProjects", ...args]);

const STEPS: Record<string, () => Promise<unknown>> = {
  format: () => run("prettier", ["--check", "."]),
  lint: () => run("eslint", [".", "--max-warnings", "0"]),
  types: () =>
    Promise.all([
      run("tsc", ["--noEmit"]),
      run("tsc", ["--noEmit", "--project", "dev"]),
      run(
        "deno",
        [
          "check",
          "--quiet",
          "--no-config",
          "--no-lock",
          "--node-modules-dir=none",
          ...globSync("supabase/functions/*/index.ts"),
        ],
        {
          DENO_TLS_CA_STORE: "system",
        },
      ),
    ]),
  unit: () => jest("unit"),
  sql: () => backend().then(async () => console.log(await supabaseCli("test", "test", "db"))),
  // These change club-wide settings and restart the backend, so they run one at a time.
  server: () => backend().then(() => jest("server", "phone", "--runInBand")),
  native: () => backend().then(() => jest("ios", "android")),
  builds: () => backend().then(checkPhoneBundles).then(checkNativeSettings),
  browser: async () => {
    await exportWeb(await backend(), ".cache/web-test");
    await run("playwright", ["test", ...extra]);
  },
};

main(async () => {
  const steps = chooseSteps(STEPS, only);
  if (!only || only === "browser") await requireChromium();
  try {
    for (const [name, step] of steps) {
      console.log(`\n== ${name}`);
      console.time(name);
      await step();
      console.timeEnd(name);
    }
  } finally {
    if (started) await supabaseCli("test", "stop");
  }
});
