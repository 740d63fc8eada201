import { entry } from "../support/backend";
import { expect, test } from "./phone";
import { openStatement, readRenderedRows } from "./statementSteps";

// Three pages of rows, newest first.
const ROW_COUNT = 145;
const DESCRIPTIONS = Array.from({ length: ROW_COUNT }, (_, index) => `Row ${ROW_COUNT - index}.`);
const ROWS_PER_SCROLL = 8;

/** Excludes the rows outside the viewport, where FlashList's recycling leaves gaps. */
async function readVisibleRows(phone) {
  return (await readRenderedRows(phone)).filter((row) => row.isInViewport);
}

async function readVisibleDescriptions(phone) {
  const rows = await readVisibleRows(phone);
  return rows.map((row) => row.text.match(/Row \d+\./)?.[0] ?? row.text).join(" ");
}

/** Scrolls to `DESCRIPTIONS[index]`, and expects the next `ROWS_PER_SCROLL` rows directly below it. */
async function expectRowsFrom(phone, index) {
  const expectedDescriptions = DESCRIPTIONS.slice(index, index + ROWS_PER_SCROLL + 1);
  await phone.text(DESCRIPTIONS[index]).evaluate((element) => element.scrollIntoView());
  await expect.poll(() => readVisibleDescriptions(phone)).toContain(expectedDescriptions.join(" "));
}

async function receiveCredit(phone, holder) {
  await holder.post(entry("credit", 700, { description: "Just in" }));
  await phone.revisit();
  await phone.sees("New transactions");
}

let holder;

test.beforeEach(async ({ phone }) => {
  const history = DESCRIPTIONS.toReversed().map((description) =>
    entry("credit", 100, { description, occurred_at: "2026-03-10T12:00Z" }),
  );
  holder = await openStatement(phone, history);
  await phone.sees(`${ROW_COUNT} transactions`);
  await expectRowsFrom(phone, 0);
});

test("rows of one instant are listed once and in order when a credit arrives during paging", async ({
  phone,
}) => {
  await receiveCredit(phone, holder);

  for (let index = 0; index < ROW_COUNT; index += ROWS_PER_SCROLL) {
    await expectRowsFrom(phone, index);
  }
  expect(await readVisibleDescriptions(phone)).toMatch(/Row 2\. Row 1\.$/);
});

test("a new transaction does not move the visible rows", async ({ phone }) => {
  await expectRowsFrom(phone, ROWS_PER_SCROLL);
  const expectedRows = (await readVisibleRows(phone)).slice(0, ROWS_PER_SCROLL);

  await receiveCredit(phone, holder);

  expect((await readVisibleRows(phone)).slice(0, ROWS_PER_SCROLL)).toEqual(expectedRows);
});

test("New transactions scrolls to the new row", async ({ phone }) => {
  await receiveCredit(phone, holder);

  await phone.tap("New transactions");

  await expect(phone.text("Just in")).toBeInViewport();
});
