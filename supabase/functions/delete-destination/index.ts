import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

serveHolder(z.object({ destinationId: z.guid() }), (body, caller) =>
  runSql("holder_delete_destination", {
    p_account_id: caller.account_id,
    p_destination_id: body.destinationId,
  }),
);
