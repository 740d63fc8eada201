import { shortText } from "../_shared/body.ts";
import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { ROLES } from "../_shared/rules/vocabulary.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

serveHolder(z.object({ fullName: shortText, role: z.enum(ROLES) }), (body, caller) =>
  runSql("holder_finish_registration", {
    p_account_id: caller.account_id,
    p_full_name: body.fullName,
    p_role: body.role,
  }),
);
