import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";

import { z } from "zod";

import { capture, findProgram } from "../shell";

/** Tests and benchmarks each get a Supabase of their own, so they never touch the developer's. */
const PORT_OFFSETS = { dev: 0, test: 100, bench: 200 };
export type Instance = keyof typeof PORT_OFFSETS;

export type Backend = {
  url: string;
  publicKey: string;
  secretKey: string;
  databaseUrl: string;
  /** Mailpit's address, or the path of a log that mail is written to. */
  mailbox: string;
};

const statusSchema = z.object({
  API_URL: z.url({ hostname: /^(127\.0\.0\.1|localhost)$/ }),
  DB_URL: z.string(),
  ANON_KEY: z.string(),
  SERVICE_ROLE_KEY: z.string(),
  MAILPIT_URL: z.string().optional(),
});

/** A Docker-free CLI picks an instance by `--port`; the official one by a project folder. */
async function selector(instance: Instance): Promise<string[]> {
  const offset = PORT_OFFSETS[instance];
  if (offset === 0) return [];
  if ((await capture("supabase", ["--help"])).includes("--port")) {
    return ["--port", String(54321 + offset)];
  }
  const folder = `.cache/supabase-${instance}`;
  rmSync(`${folder}/supabase/migrations`, { recursive: true, force: true });
  cpSync("supabase", `${folder}/supabase`, { recursive: true });
  const config = readFileSync("supabase/config.toml", "utf8")
    .replace('"purser"', `"purser-${instance}"`)
    .replace(/\b543\d\d\b/g, (port) => String(Number(port) + offset));
  writeFileSync(`${folder}/supabase/config.toml`, config);
  return ["--workdir", folder];
}

export async function supabaseCli(instance: Instance, ...args: string[]): Promise<string> {
  if (!findProgram("supabase")) {
    throw new Error(
      "The Supabase CLI is missing. Get it from https://supabase.com/docs/guides/cli",
    );
  }
  return capture("supabase", [...args, ...(await selector(instance))]);
}

export async function findBackend(instance: Instance): Promise<Backend> {
  const status = statusSchema.parse(
    JSON.parse(await supabaseCli(instance, "status", "-o", "json")),
  );
  const mailbox =
    status.MAILPIT_URL ?? (await supabaseCli(instance, "status")).match(/mail.*: (.+)/)?.[1];
  return {
    url: status.API_URL,
    publicKey: status.ANON_KEY,
    secretKey: status.SERVICE_ROLE_KEY,
    databaseUrl: status.DB_URL,
    mailbox: z.string("`supabase status` names no mailbox").parse(mailbox),
  };
}

/** The two settings that point the app at a backend. */
export function appSettings(backend: Backend): Record<string, string> {
  return {
    EXPO_PUBLIC_SUPABASE_URL: backend.url,
    EXPO_PUBLIC_SUPABASE_ANON_KEY: backend.publicKey,
  };
}
