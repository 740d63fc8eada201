import { codes } from "currency-codes";

import { pool } from "../support/backend";

let client;

// A copy of the table has its constraints, but not the trigger that freezes the currency.
beforeEach(async () => {
  client = await pool.connect();
  await client.query(
    "create temporary table settings_copy (like club_settings including constraints including defaults)",
  );
});

afterEach(() => client.release(true));

function insertCurrencies(currencyCodes) {
  return client.query("insert into settings_copy (currency) select unnest($1::text[])", [
    currencyCodes,
  ]);
}

test("the club settings accept every currency that the app has ISO 4217 data for", async () => {
  const { rowCount } = await insertCurrencies(codes());
  expect(rowCount).toBe(codes().length);
});

test("the club settings reject a code that is not in ISO 4217", async () => {
  await expect(insertCurrencies(["YEN"])).rejects.toThrow("currency_must_be_an_iso_4217_code");
});
