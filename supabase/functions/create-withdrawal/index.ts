import { confirmPassword, typedPassword } from "../_shared/confirmPassword.ts";
import { runSql } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { amountFault } from "../_shared/rules/amount.ts";
import { feeFor } from "../_shared/rules/fee.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

const schema = z.object({
  requestId: z.guid(),
  amountMinor: z.int().positive(),
  expectedFeeMinor: z.int().nonnegative(),
  destinationId: z.guid(),
  password: typedPassword,
  cursor: z.object({ revision: z.int(), seq: z.int() }).optional(),
});

serveHolder(schema, async (body, caller) => {
  await confirmPassword(caller, body.password);
  const feeChanged = feeFor(body.amountMinor, caller.club) !== body.expectedFeeMinor;
  return runSql("holder_create_withdrawal", {
    p_account_id: caller.account_id,
    p_request_id: body.requestId,
    p_amount_minor: body.amountMinor,
    p_fee_minor: body.expectedFeeMinor,
    p_destination_id: body.destinationId,
    p_objection: amountFault(body.amountMinor, caller.club) ?? (feeChanged ? "fee_changed" : null),
    p_revision: body.cursor?.revision,
    p_seq: body.cursor?.seq,
  });
});
