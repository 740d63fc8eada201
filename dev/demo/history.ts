import dayjs, { type Dayjs } from "dayjs";

import type { Entry } from "../backend/holders";

const CLIENTS = ["João Araújo", "Mei Tanaka", "Zoë Müller", "Omar Haddad", "Inês Gonçalves"];

/** Three years of a consultant's commissions, bonuses, dues and the payouts made before Purser. */
export function consultantHistory(): Entry[] {
  const entries: Entry[] = [];
  function add(
    when: Dayjs,
    type: string,
    amount: number,
    description: string,
    prefix: string,
  ): void {
    if (when.isAfter(dayjs())) return;
    const reference = `${prefix}-${when.format("YYMMDD")}`;
    entries.push({
      type,
      amount_minor: amount,
      description,
      reference,
      occurred_at: when.toISOString(),
    });
  }

  for (let index = 0; index <= 36; index += 1) {
    const month = dayjs()
      .startOf("month")
      .subtract(36 - index, "month");
    const on = (day: number, hour: number): Dayjs =>
      month
        .date(day)
        .hour(hour)
        .minute((index * day * 7) % 60);
    const commission = 52_000 + index * 900 + ((index * 7_919) % 31_000);

    if (month.month() === 0 && index > 0) add(on(2, 8), "debit", 6_000, "Annual dues", "DUES");
    if (month.month() % 3 === 0) add(on(2, 14), "bonus", 15_000, "Quarterly tier bonus", "TIER");
    add(
      on(5, 9),
      "credit",
      commission,
      `${month.subtract(1, "month").format("MMMM")} commission`,
      "COM",
    );
    if (index % 2 === 1)
      add(on(11, 16), "bonus", 4_000, `Referral: ${CLIENTS[index % CLIENTS.length]}`, "REF");
    add(on(17, 11), "credit", 9_000 + (index % 5) * 2_250, "Workshop honorarium", "WKS");
    if (index % 4 === 2) add(on(21, 10), "debit", 3_490, "Training materials", "MAT");
    add(
      on(26, 15),
      "debit",
      Math.round(commission / 5_000) * 5_000 + 10_000,
      "Payout by bank transfer",
      "PAY",
    );
    add(on(26, 15), "fee", 200, "Transfer fee", "FEE");
  }
  return entries;
}
