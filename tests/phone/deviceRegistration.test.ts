import { setTimeout } from "node:timers/promises";

import { newHolder } from "../support/backend";
import { interfere, launchAs } from "./launch";

test("a slow registration does not overwrite a newer push token", async () => {
  const holder = await newHolder();
  const app = await launchAs(holder);
  const requestDelaysMs = [1_000, 0];
  interfere(async (url, sendRequest) => {
    if (url.includes("register-device")) await setTimeout(requestDelaysMs.shift());
    return sendRequest();
  });

  await Promise.all([app.registerDevice("old-token"), app.registerDevice("new-token")]);

  expect(await holder.rows("device_tokens")).toMatchObject([{ token: "new-token" }]);
});
