import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

const schema = z
  .object({ sessionId: z.guid().optional(), allOthers: z.boolean().optional() })
  .refine(
    (body) => !body.sessionId !== !body.allOthers,
    "send either sessionId or allOthers: true",
  );

serveHolder(schema, (body, caller) =>
  runSql("holder_end_sessions", {
    p_account_id: caller.account_id,
    p_session_id: caller.session_id,
    p_target_id: body.sessionId,
  }),
);
