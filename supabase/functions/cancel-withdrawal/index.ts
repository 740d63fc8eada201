import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

serveHolder(z.object({ withdrawalId: z.guid() }), (body, caller) =>
  runSql("holder_cancel_withdrawal", {
    p_account_id: caller.account_id,
    p_withdrawal_id: body.withdrawalId,
  }),
);
