import { readFile } from "node:fs/promises";

import Papa from "papaparse";

import { entry, newHolder } from "../support/backend";
import { expect, faults, test } from "./phone";
import { openStatement, readRenderedRows } from "./statementSteps";
import { printedPage } from "./steps";

const at = (occurred_at, description, amount = 1000, type = "credit") =>
  entry(type, amount, { occurred_at, description });

const expectRows = (phone, ...texts) =>
  expect
    .poll(async () => (await readRenderedRows(phone)).map((row) => row.text))
    .toEqual(texts.map((text) => expect.stringContaining(text)));

async function choosePeriod(phone, from, to) {
  await phone.tap("Filters");
  await phone.field("From").fill(from);
  await phone.field("To").fill(to);
  await phone.tap("Show results");
}

async function exportCsv(phone) {
  await phone.tap("Export");
  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.tap("CSV spreadsheet"),
  ]);
  return readFile(await download.path(), "utf8");
}

test("a filter keeps each row's own balance, and its chips remove it", async ({ phone }) => {
  const instant = "2026-03-10T12:00Z";
  await openStatement(phone, [
    at(instant, "A", 10000),
    at(instant, "B", 3000, "debit"),
    at(instant, "C", 500, "bonus"),
  ]);
  await expectRows(phone, "$75.00", "$70.00", "$100.00");
  await phone.radio("Out").click();
  await expectRows(phone, "$70.00");
  await phone.reads("Net", "−$30.00");

  await phone.tap("Filters");
  await phone.checkbox("Bonus").click();
  await phone.checkbox("Credit").click();
  await phone.tap("Show results");
  await phone.sees("Nothing matches");
  await phone.radio("All").click();
  await expectRows(phone, "Bonus", "Credit");
  await phone.tap("Remove filter Credit");
  await expectRows(phone, "Bonus");
});

test("a month of the chart gives that month's summary, net of reversals, and rows link to them", async ({
  phone,
}) => {
  const holder = await newHolder({
    history: [
      at("2020-01-01T12:00Z", "Old", 5000),
      entry("credit", 9000),
      entry("credit", 2500, { description: "Mistake" }),
    ],
  });
  const mistake = (await holder.rows("transactions", "seq")).at(-1);
  await holder.post(entry("reversal", 2500, { reverses_id: mistake.id, description: "Undone" }));
  await phone.signIn(holder);
  await phone.tab("Statement");
  await phone.checkbox(/in \$115\.00, out \$25\.00/).click();
  await phone.tap("Show breakdown");
  await phone.reads("Opening balance", "$50.00");
  await phone.reads("Earned", "+$90.00");
  await phone.reads("Closing balance", "$140.00");
  await phone.tap(/Undone/);
  await phone.sees("Related transactions");
  await phone.tap(/Mistake/);
  await phone.sees("Reversed");
  await phone.reads("Resulting balance", "$165.00");
  await phone.tap("Back");
  await phone.reads("Resulting balance", "$140.00");
});

test("search ignores case and accents, finds amounts and references, and takes % as itself", async ({
  phone,
}) => {
  await openStatement(phone, [
    entry("credit", 234560, { description: "Comissão", reference: "INV-A" }),
    entry("bonus", 100, { description: "5% extra", reference: "INV-B" }),
  ]);
  for (const [search, found] of [
    ["comissao", "Comissão"],
    ["%", "5%"],
    ["COMISSÃO", "Comissão"],
    ["inv-b", "5%"],
    ["$2,345.6", "Comissão"],
  ]) {
    await phone.field("Search").fill(search);
    await expectRows(phone, found);
  }
});

test.describe("in São Paulo", () => {
  test.use({ timezoneId: "America/Sao_Paulo", locale: "pt-BR" });

  test("a row at 02:30 UTC belongs to the day before", async ({ phone }) => {
    await openStatement(phone, [at("2026-02-01T02:30Z", "Late"), at("2026-02-01T03:00Z", "Early")]);
    await choosePeriod(phone, "2026-01-31", "2026-01-31");
    await expectRows(phone, "Late");
    await phone.sees("Sat 31 Jan 2026");
  });

  test("exports work offline, keep text as text and leave amounts as numbers", async ({
    phone,
  }) => {
    const texts = ["=1+1", 'Bônus, "março"', "<b>x</b>"];
    await openStatement(
      phone,
      texts.map((text, i) =>
        at("2026-03-10T12:00Z", text, i < 2 ? 234560 : 1050, i < 2 ? "credit" : "debit"),
      ),
    );
    await phone.setOffline(true);
    const csv = await exportCsv(phone);
    expect(csv).toMatch(/^\ufeff"Date \(America\/Sao_Paulo\)";/);
    expect(
      Papa.parse(csv.trim(), { delimiter: ";" })
        .data.slice(1)
        .map((cells) => [cells[0], cells[2], cells[4]]),
    ).toEqual([
      ["2026-03-10 09:00:00", "'=1+1", "2345,60"],
      ["2026-03-10 09:00:00", texts[1], "2345,60"],
      ["2026-03-10 09:00:00", texts[2], "-10,50"],
    ]);

    await phone.tap("Export");
    await phone.tap("PDF statement");
    const paper = await printedPage(phone, "odd-text");
    for (const text of [...texts, "America/Sao_Paulo"])
      await expect(paper.getByRole("cell", { name: text, exact: true })).toBeVisible();
  });
});

test.describe("in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("a day of 25 hours is whole", async ({ phone }) => {
    await openStatement(phone, [
      at("2026-11-02T04:30Z", "Inside"),
      at("2026-11-02T05:00Z", "Outside"),
    ]);
    await choosePeriod(phone, "2026-11-01", "2026-11-01");
    await expectRows(phone, "Inside");
  });
});

test("a long history shows no total until it is whole, and then exports all of it", async ({
  phone,
  page,
}) => {
  await page.route("**/transactions?*", faults.lostRequest);
  const history = Array.from({ length: 5100 }, (_, i) =>
    at(
      new Date(Date.UTC(2013, 0, 1 + i, 9)).toISOString(),
      i % 40 ? "Daily commission" : "A much longer description, ".repeat(5),
      1234,
    ),
  );
  await openStatement(phone, history);
  await phone.sees("Older history is still arriving");
  await expect(phone.part("line Money in")).toBeHidden();
  await phone.tap("Export");
  await expect(phone.button("CSV spreadsheet")).toBeDisabled();

  await page.unrouteAll();
  await page.reload();
  await phone.reads("Money in", "+$62,934.00");
  expect((await exportCsv(phone)).trim().split("\r\n")).toHaveLength(5101);
  await phone.tap("Export");
  await phone.tap("PDF, summary only");
  await expect(
    (await printedPage(phone, "huge")).getByText("A summary of 5,100 transactions"),
  ).toBeVisible();

  for (const [name, year, text] of [
    ["year", 2025, "365 transactions"],
    ["empty", 2001, "0 transactions"],
  ]) {
    await choosePeriod(phone, `${year}-01-01`, `${year}-12-31`);
    await phone.tap("Export");
    await phone.tap("PDF statement");
    const paper = await printedPage(phone, name);
    await expect(paper.getByText(text)).toBeVisible();
    await expect(paper.getByRole("row", { name: `February ${year}` })).toContainText(
      year === 2025 ? "+$345.52" : "$0.00",
    );
  }
});

test("a refresh that fails, or brings no wallet, leaves the cached balance", async ({
  phone,
  page,
}) => {
  await phone.signIn(await newHolder({ balance: 12345 }));
  const noWallet = async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), wallet: null } });
  };
  for (const fault of [faults.status(503), noWallet]) {
    await page.route("**/rpc/sync", fault);
    await page.reload();
    await phone.sees("Last updated");
    await expect(phone.button("Retry")).toBeVisible();
    await expect(phone.part("figure")).toHaveText("$123.45");
  }
});

test("hidden amounts stay hidden after a restart", async ({ phone, page }) => {
  await phone.signIn(await newHolder({ balance: 12345 }));
  await phone.tap("Hide amounts");
  await page.reload();
  await phone.sees("Opening commission");
  await expect(phone.text("123.45")).toBeHidden();
  await phone.tap("Show amounts");
  await expect(phone.part("figure")).toHaveText("$123.45");
});
