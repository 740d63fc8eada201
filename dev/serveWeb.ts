import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

/** Serves an exported web build on this machine until the process ends, and returns its address. */
export async function serveWeb(folder: string, port = 0): Promise<string> {
  const server = createServer(sirv(folder, { single: true, etag: true }))
    .listen(port, "127.0.0.1")
    .unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
