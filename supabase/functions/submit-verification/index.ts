import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

serveHolder(z.object({ kind: z.enum(["selfie", "signature"]) }), (body, caller) =>
  runSql("holder_submit_step", { p_account_id: caller.account_id, p_kind: body.kind }),
);
