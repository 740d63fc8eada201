import * as fc from "fast-check";

import { entry, newHolder, sql } from "../support/backend";
import { money } from "../support/money";
import { interfere, launch, launchAs } from "./launch";

// Santiago changes its clocks at midnight, Lord Howe by half an hour.
const ZONES = [
  "America/Sao_Paulo",
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];
const TYPES = ["credit", "bonus", "debit", "fee", "withdrawal", "reversal"];
const START = Date.UTC(2026, 8, 1);
const QUARTER_HOUR = 900_000;

const anyEntry = fc.record({
  type: fc.constantFrom("credit", "credit", "bonus", "debit", "fee"),
  amount: fc.integer({ min: 1, max: 500_000 }),
  description: fc.constantFrom(
    "Comissão de março",
    "BÔNUS 5%",
    "Dues_paid",
    "it's due",
    "Comissao extra",
  ),
  step: fc.constantFrom(
    0,
    0,
    1,
    QUARTER_HOUR - 1,
    QUARTER_HOUR,
    2 * QUARTER_HOUR,
    28 * QUARTER_HOUR,
  ),
});
const anyDay = fc.oneof(
  fc.constantFrom(null, "2026-09-05", "2026-09-06", "2026-10-04", "2026-11-01"),
  fc
    .integer({ min: -3, max: 90 })
    .map((days) => new Date(START + days * 86_400_000).toISOString().slice(0, 10)),
);
const anyFilter = fc.record({
  period: fc
    .tuple(anyDay, anyDay)
    .map(([a, b]) => (a && b && a > b ? { from: b, to: a } : { from: a, to: b })),
  types: fc.oneof(fc.constant([]), fc.subarray(TYPES)),
  direction: fc.constantFrom("all", "all", "in", "out"),
  search: fc.constantFrom("", "", "", "COMISSÃO", "marco comissao", "bonus", "%", "_", "'", "due"),
});

/** The same question, put to Postgres in its own terms. */
async function askPostgres(holder, zone, { period, types, direction, search }) {
  const [{ answer }] = await sql(
    `with ledger as (
       select t.*, (t.occurred_at at time zone $2)::date as day, coalesce(o.type, t.type) as counts_as,
         case t.direction when 'in' then t.amount_minor else -t.amount_minor end as signed
       from transactions t left join transactions o on o.id = t.reverses_id where t.account_id = $1
     ), hits as (
       select * from ledger
       where coalesce(day >= $3::date, true) and coalesce(day <= $4::date, true)
         and (cardinality($5::text[]) = 0 or type = any ($5)) and $6 in ('all', direction)
         and true = all (select strpos(translate(lower(description || ' ' || reference), 'ãçô', 'aco'), word) > 0
           from unnest(string_to_array(translate(lower($7), 'ãçô', 'aco'), ' ')) word)
     )
     select jsonb_build_object(
       'seqs', array(select seq from hits order by seq desc), 'count', (select count(*) from hits),
       'opening', (select coalesce(sum(signed), 0) from ledger where day < $3::date),
       'closing', (select coalesce(sum(signed), 0) from ledger where coalesce(day <= $4::date, true)))
       || (select jsonb_object_agg(d, (select coalesce(sum(amount_minor), 0) from hits where direction = d))
           from unnest('{in,out}'::text[]) d)
       || (select jsonb_object_agg(k, (select coalesce(sum(signed), 0) from hits where counts_as = k))
           from unnest('{credit,bonus,debit,fee,withdrawal}'::text[]) k) as answer`,
    holder.id,
    zone,
    period.from,
    period.to,
    types,
    direction,
    search,
  );
  return answer;
}

async function askPhone(app, filter) {
  const seqs = [];
  for (let page = [{ seq: 1e9 }]; page.length > 0; seqs.push(...page.map((row) => row.seq))) {
    const slice = { low: 1, high: page.at(-1).seq - 1, limit: 97, order: "desc" };
    page = await app.readCache((db) => app.readRows(db, filter, money("USD"), slice));
  }
  const sums = (read) => app.readCache((db) => read(db, filter, money("USD")));
  return { seqs, ...(await sums(app.readTotals)), ...(await sums(app.readBreakdown)) };
}

test.each(ZONES)(
  "in %s, the phone's rows and totals equal Postgres's after interrupted syncs",
  async (zone) => {
    setTimeZone(zone);
    const seed = ZONES.indexOf(zone) + 1;
    const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed, numRuns, unbiased: true });
    let time = START;
    const entries = (await sample(anyEntry, 1800)).map(({ type, amount, description, step }) =>
      entry(type, amount, { description, occurred_at: new Date((time += step)).toISOString() }),
    );
    const holder = await newHolder({
      history: [entry("credit", 9e11, { occurred_at: new Date(START).toISOString() })],
    });
    await launchAs(holder);

    const dropped = await sample(fc.boolean(), 200);
    interfere((url, proceed) =>
      !url.includes("office_") && dropped.pop()
        ? Promise.reject(new TypeError("No signal"))
        : proceed(),
    );
    const filters = await sample(anyFilter, 40);
    for (const size of [250, 3, 1250, 297]) {
      await holder.post(...entries.splice(0, size));
      const app = await launch();
      await Promise.allSettled([app.catchUp()]);
    }

    interfere((_, proceed) => proceed());
    const [originals] = await sample(
      fc.subarray((await holder.rows("transactions", "seq")).slice(1), {
        minLength: 15,
        maxLength: 15,
      }),
      1,
    );
    await holder.post(
      ...originals.map((row) => entry("reversal", row.amount_minor, { reverses_id: row.id })),
    );
    const { id: destinationId } = await holder.call("save-destination", {
      holderName: "Ana",
      keyType: "email",
      keyValue: holder.email,
    });
    const request = () =>
      sql(
        "select holder_create_withdrawal($1, gen_random_uuid(), 5000, 200, $2) ->> 'id' as id",
        holder.id,
        destinationId,
      );
    await request();
    await holder.call("cancel-withdrawal", { withdrawalId: (await request())[0].id });

    const app = await launch();
    await app.catchUp();
    expect((await app.overview()).partial).toBeNull();
    expect(app.useSyncStatus.getState().brokenHistories).toBe(0);
    for (const filter of [app.NO_FILTER, ...filters]) {
      expect({ filter, ...(await askPhone(app, filter)) }).toEqual({
        filter,
        ...(await askPostgres(holder, zone, filter)),
      });
      const whole = await askPostgres(holder, zone, { ...app.NO_FILTER, period: filter.period });
      expect(await app.readCache((db) => app.readFlows(db, [filter.period]))).toEqual([
        { in: whole.in, out: whole.out },
      ]);
    }
  },
);
