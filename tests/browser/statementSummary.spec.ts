import { entry, newHolder } from "../support/backend";
import { expect, test } from "./phone";
import { openStatement } from "./statementSteps";

/** Runs in the page. Appends the text of `element` to `window.renderedTexts` after each mutation. */
function recordRenderedTexts(element) {
  window.renderedTexts = [];
  const observer = new MutationObserver(() => window.renderedTexts.push(element.textContent));
  observer.observe(element, { subtree: true, childList: true, characterData: true });
}

test("a new period is never rendered with the previous period's breakdown", async ({
  phone,
  page,
}) => {
  const history = [
    entry("credit", 5000, { occurred_at: "2020-01-01T12:00Z" }),
    entry("credit", 9000),
  ];
  await openStatement(phone, history);
  await phone.tap("Show breakdown");
  await phone.reads("Earned", "+$140.00");
  await phone.part("summary").evaluate(recordRenderedTexts);

  await phone.checkbox(/in \$90\.00/).click();
  await phone.reads("Earned", "+$90.00");

  expect(await page.evaluate(() => window.renderedTexts)).not.toContainEqual(
    expect.stringMatching(/Money in\+\$90\.00.*Earned\+\$140\.00/),
  );
});

test("no sticky day heading covers the filter bar after a withdrawal", async ({ phone }) => {
  await phone.signIn(await newHolder({ balance: 10000 }));
  await phone.draft("50");
  await phone.tap("Confirm withdrawal");
  await phone.sees("In your statement");
  await phone.tap("Back");

  await phone.tab("Statement");

  await phone.reads("Closing balance", "$50.00");
  await expect(phone.heading("Today")).toHaveCount(1);
});

test("the day heading sticks once the summary has scrolled away", async ({ phone }) => {
  const history = Array.from({ length: 40 }, () => entry("credit", 100));
  await openStatement(phone, history);
  await phone.reads("Closing balance", "$40.00");

  await phone.scroll("statement list", 1200);

  await expect(phone.part("summary")).not.toBeInViewport();
  await expect(phone.heading("Today").last()).toBeInViewport();
});
