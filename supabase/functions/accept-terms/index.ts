import { shortText } from "../_shared/body.ts";
import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

serveHolder(z.object({ version: z.string().min(1), deviceId: shortText }), (body, caller) =>
  runSql("holder_accept_terms", {
    p_account_id: caller.account_id,
    p_version: body.version,
    p_device_id: body.deviceId,
  }),
);
