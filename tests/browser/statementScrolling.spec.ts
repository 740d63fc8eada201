import { entry } from "../support/backend";
import { expect, test } from "./phone";
import { openStatement, readRenderedRows } from "./statementSteps";

// Three pages of rows, newest first.
const ROW_COUNT = 145;
const DESCRIPTIONS = Array.from({ length: ROW_COUNT }, (_, index) => `Row ${ROW_COUNT - index}.`);
const ROWS_PER_SCROLL = 8;

let holder;
let headerHeight;
let rowHeight;

/** Excludes the rows outside the viewport, where FlashList's recycling leaves gaps. */
async function readVisibleRows(phone) {
  return (await readRenderedRows(phone)).filter((row) => row.isInViewport);
}

/** Joins the visible descriptions. A repeated row renders as blank space, which is marked as a gap. */
async function readVisibleDescriptions(phone) {
  const rows = await readVisibleRows(phone);
  const descriptions = rows.map((row, index) => {
    const description = row.text.match(/Row \d+\./)?.[0] ?? row.text;
    const hasGapAbove = index > 0 && row.top - rows[index - 1].bottom > 1;
    return hasGapAbove ? `[gap] ${description}` : description;
  });
  return descriptions.join(" ");
}

/** Scrolls to `DESCRIPTIONS[index]`, and expects the next `ROWS_PER_SCROLL` rows directly below it. */
async function expectRowsFrom(phone, index) {
  const expectedDescriptions = DESCRIPTIONS.slice(index, index + ROWS_PER_SCROLL + 1);
  // The scroll is repeated, because its offset is clamped until the next page has loaded.
  await expect(async () => {
    await phone.scroll("statement list", headerHeight + index * rowHeight);
    expect(await readVisibleDescriptions(phone)).toContain(expectedDescriptions.join(" "));
  }).toPass({ timeout: 20_000 });
}

async function receiveCredit(phone) {
  await holder.post(entry("credit", 700, { description: "Just in" }));
  await phone.revisit();
  await phone.sees("New transactions");
}

test.beforeEach(async ({ phone }) => {
  const history = DESCRIPTIONS.toReversed().map((description) =>
    entry("credit", 100, { description, occurred_at: "2026-03-10T12:00Z" }),
  );
  holder = await openStatement(phone, history);
  await phone.sees(`${ROW_COUNT} transactions`);
  await expect.poll(() => readVisibleDescriptions(phone)).toMatch(/^Row 145\. Row 144\./);
  const [firstRow] = await readVisibleRows(phone);
  headerHeight = firstRow.top - (await phone.part("statement list").boundingBox()).y;
  rowHeight = firstRow.bottom - firstRow.top;
  await expectRowsFrom(phone, 0);
});

test("rows of one instant are listed once and in order when a credit arrives during paging", async ({
  phone,
}) => {
  await receiveCredit(phone);

  for (let index = 0; index < ROW_COUNT; index += ROWS_PER_SCROLL) {
    await expectRowsFrom(phone, index);
  }
  await expect.poll(() => readVisibleDescriptions(phone)).toMatch(/Row 2\. Row 1\.$/);
});

test("new transactions do not move the visible rows", async ({ phone }) => {
  const expectedRows = (await readVisibleRows(phone)).slice(0, ROWS_PER_SCROLL);

  await receiveCredit(phone);
  // Cache reads are serial, so once the summary counts a second credit, the first has been rendered.
  await receiveCredit(phone);
  await phone.sees(`${ROW_COUNT + 2} transactions`);

  expect((await readVisibleRows(phone)).slice(0, ROWS_PER_SCROLL)).toEqual(expectedRows);
});

test("New transactions scrolls to the new row", async ({ phone }) => {
  await receiveCredit(phone);

  await phone.tap("New transactions");

  await expect(phone.text("Just in")).toBeInViewport();
});
