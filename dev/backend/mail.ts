import { readFile } from "node:fs/promises";

import pRetry from "p-retry";

import type { Backend } from "./instance";

/** The texts of the mail sent to an address, newest first. */
async function mailFor({ mailbox }: Backend, email: string): Promise<string[]> {
  if (mailbox.startsWith("http")) {
    const query = new URLSearchParams({ query: `to:"${email}"` });
    const reply = await fetch(`${mailbox}/api/v1/search?${query}`);
    const { messages } = (await reply.json()) as { messages: { Snippet: string }[] };
    return messages.map((message) => message.Snippet);
  }
  return (await readFile(mailbox, "utf8")).split(`To: ${email}\n`).slice(1).reverse();
}

/** The newest 6-digit code that the local Supabase e-mailed to an address. */
export function readCode(backend: Backend, email: string): Promise<string> {
  return pRetry(
    async () => {
      const [newest] = await mailFor(backend, email.trim().toLowerCase());
      const code = newest?.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No code was e-mailed to ${email}`);
      return code;
    },
    { retries: 6, minTimeout: 50 },
  );
}
