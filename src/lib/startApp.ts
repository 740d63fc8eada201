import { reportDepartures } from "./auth/departures";
import { beginSignIn, savedAccountId } from "./auth/signInState";
import { forgetHolder } from "./auth/signOut";
import { useConnection, watchConnection } from "./backend/connection";
import { preloadOverview } from "./cache/useOverview";
import { loadFlags } from "./storage/flags";

/** Reads what the first screen needs from the phone itself. Nothing here waits for the network. */
export async function startApp(): Promise<void> {
  const [accountId] = await Promise.all([savedAccountId.read(), loadFlags(), watchConnection()]);
  if (accountId) {
    beginSignIn(accountId);
    await preloadOverview();
    void reportDepartures();
  } else {
    void forgetHolder();
  }
  useConnection.subscribe(() => void reportDepartures());
}
