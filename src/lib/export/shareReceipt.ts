import type { Withdrawal } from "@/types/withdrawal";

import type { Overview } from "../cache/overview";
import { KEY_NAMES, maskKey } from "../destinations/keys";
import { sharePdf } from "../files/share";
import type { Money } from "../money/money";
import { fullDateTime } from "../time/format";
import { STATUS_NAMES } from "../withdrawals/progress";
import { columns, linesBlock, paper } from "./paper";

export function shareReceipt(
  withdrawal: Withdrawal,
  overview: Overview,
  money: Money,
): Promise<void> {
  const { reference, destination, payout_reference, history } = withdrawal;
  const html = paper(
    "Withdrawal receipt",
    overview,
    [{ label: "Reference", value: reference }],
    [
      columns(
        linesBlock("Payment", [
          { label: "Amount", value: money.format(withdrawal.amount_minor) },
          { label: "Fee", value: money.signed(-withdrawal.fee_minor) },
          { label: "Net amount paid", value: money.format(withdrawal.net_minor) },
        ]),
        linesBlock("Paid to", [
          { label: "Name", value: destination.holder_name },
          { label: KEY_NAMES[destination.key_type], value: maskKey(destination) },
          ...(payout_reference ? [{ label: "Bank reference", value: payout_reference }] : []),
        ]),
      ),
      linesBlock(
        "Timeline",
        [{ status: "requested" as const, at: withdrawal.created_at }, ...history].map(
          ({ status, at }) => ({
            label: STATUS_NAMES[status],
            value: fullDateTime(at),
          }),
        ),
      ),
    ],
  );
  return sharePdf(`Purser-receipt-${reference}.pdf`, html);
}
