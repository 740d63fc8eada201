import { existsSync } from "node:fs";

import { appSettings } from "./backend/instance";
import { startBackend } from "./backend/start";
import { loadDemo } from "./demo/load";
import { describeLogins } from "./demo/people";
import { main, run } from "./shell";

async function startLocalClub(): Promise<Record<string, string>> {
  console.log("Starting a local Supabase");
  const backend = await startBackend("dev");
  await loadDemo(backend);
  console.log(
    `\n${describeLogins()}\n\nPlay the back office, and read e-mailed codes: npm run office\n`,
  );
  return appSettings(backend);
}

main(async () => {
  for (const file of [".env.local", ".env"].filter(existsSync)) process.loadEnvFile(file);
  const ownProject =
    process.env.EXPO_PUBLIC_SUPABASE_URL || process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  const settings = ownProject ? {} : await startLocalClub();
  await run("expo", ["start", "--dev-client", ...process.argv.slice(2)], settings);
});
