import { shortText } from "../_shared/body.ts";
import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { clubGateway } from "../_shared/push/gateway.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

const schema = z.object({
  deviceName: shortText,
  platform: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(["ios", "android", "web"])),
  token: z
    .string()
    .regex(/^[!-~]{1,2000}$/, "is not a push token")
    .nullish(),
});

serveHolder(schema, async (body, caller, { headers }) => {
  // The hosting's edge sets these headers. Purser looks no address up.
  const place = shortText.safeParse(headers.get("cf-ipcity") ?? headers.get("cf-ipcountry"));
  await runSql("holder_register_device", {
    p_account_id: caller.account_id,
    p_session_id: caller.session_id,
    p_device_name: body.deviceName,
    p_platform: body.platform,
    p_place: place.data,
    p_token: body.token,
  });
  if (body.token) await clubGateway()?.registerDevice(body.token, body.platform);
});
