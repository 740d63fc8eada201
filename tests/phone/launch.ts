import { appSettings } from "../../dev/backend/instance";
import { backend, PASSWORD } from "../support/backend";

const MODULES = [
  "startApp",
  "auth/awaitedCode",
  "auth/signIn",
  "auth/signOut",
  "auth/signInState",
  "auth/departures",
  "backend/callServer",
  "cache/database",
  "cache/facts",
  "cache/overview",
  "cache/queryClient",
  "security/registerDevice",
  "statement/filter",
  "statement/queries",
  "storage/flags",
  "storage/secret",
  "sync/applyChanges",
  "sync/backfill",
  "sync/syncNow",
  "sync/syncStatus",
];

const realFetch = globalThis.fetch;
let running;

/** Puts something between the app and the real backend. It is given the URL and the way to go on. */
export function interfere(handle) {
  globalThis.fetch = (url, init) => handle(String(url), () => realFetch(url, init));
}

async function kill() {
  running?.useSignInState.getState().signIn?.over.abort();
  await Promise.allSettled([running?.backfill(), running?.reportDepartures()]);
  running?.queryClient.clear();
  running = undefined;
}

afterEach(async () => {
  globalThis.fetch = realFetch;
  await kill();
  newDevice();
});

/** Starts the app's src/lib afresh, without screens, on the same device. */
export async function launch() {
  await kill();
  jest.resetModules();
  Object.assign(process.env, appSettings(backend));
  const app = (running = Object.assign(
    {},
    ...MODULES.map((name) => jest.requireActual(`@/lib/${name}`)),
  ));
  await app.startApp();
  app.overview = () => app.readCache(app.readOverview);
  app.signedIn = () => app.useSignInState.getState().signIn !== null;
  app.catchUp = async () => {
    await app.syncNow();
    await app.backfill();
  };
  return app;
}

export async function launchAs(holder) {
  const app = await launch();
  await app.signIn(holder.email, PASSWORD);
  return app;
}
