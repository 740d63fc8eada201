import { AxeBuilder } from "@axe-core/playwright";

import { expect } from "./phone";

/** Runs in the page. Returns each text that overflows the viewport, and each truncated number. */
function findClippedTexts() {
  const isVisible = (element) =>
    element.checkVisibility() && !element.closest("[inert], [aria-hidden=true]");

  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    const overflowsViewport = left < -1 || right > innerWidth + 1;
    const containsNumber =
      element.inputMode === "decimal" ||
      (element.tagName === "DIV" && /\d/.test(element.textContent));
    const isTruncated = element.scrollWidth > element.clientWidth + 1;
    return overflowsViewport || (containsNumber && isTruncated);
  }

  return [...document.querySelectorAll("div[dir], input")]
    .filter(isVisible)
    .filter(isClipped)
    .map((element) => element.value ?? element.textContent);
}

async function findSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/**
 * Returns a function that waits for `expectedText`, saves a screenshot as
 * `.cache/screens/<sizeName>/<screenName>.png`, and asserts on clipping and accessibility.
 */
export function createScreenChecker(phone, sizeName = "usual") {
  const { page } = phone;
  return async function checkScreen(screenName, expectedText) {
    await phone.sees(expectedText);
    await page.screenshot({
      path: `.cache/screens/${sizeName}/${screenName}.png`,
      animations: "disabled",
    });
    expect.soft(await page.evaluate(findClippedTexts), `${screenName}: clipped text`).toEqual([]);
    expect.soft(await findSeriousAxeViolations(page), `${screenName}: axe violations`).toEqual([]);
  };
}
