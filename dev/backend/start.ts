import pRetry from "p-retry";

import { connect } from "./connect";
import { type Backend, findBackend, type Instance, supabaseCli } from "./instance";

/** Starts a local Supabase with the newest migrations. `wipe` is refused for the developer's own. */
export async function startBackend(instance: Instance, { wipe = false } = {}): Promise<Backend> {
  if (wipe && instance === "dev") throw new Error("The dev instance is never wiped");
  await supabaseCli(instance, "start");
  await supabaseCli(instance, ...(wipe ? ["db", "reset"] : ["migration", "up"]));
  const backend = await findBackend(instance);

  // The functions come up last, and fetch their packages the first time.
  const { functions } = connect(backend, backend.secretKey);
  await pRetry(
    async () => {
      const { error } = await functions.invoke("create-withdrawal", { body: {} });
      if (error?.context?.status !== 401) throw new Error("The Edge Functions did not start");
    },
    { retries: 240, factor: 1, minTimeout: 500 },
  );
  return backend;
}
