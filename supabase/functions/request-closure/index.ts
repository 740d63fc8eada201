import { confirmPassword, typedPassword } from "../_shared/confirmPassword.ts";
import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

serveHolder(z.object({ password: typedPassword }), async (body, caller) => {
  await confirmPassword(caller, body.password);
  await runSql("holder_request_closure", { p_account_id: caller.account_id });
});
