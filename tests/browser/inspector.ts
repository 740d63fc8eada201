import { AxeBuilder } from "@axe-core/playwright";

import { expect } from "./phone";

const cutOff = () =>
  [...document.querySelectorAll("div[dir], input")]
    .filter(
      (element) => element.checkVisibility() && !element.closest("[inert], [aria-hidden=true]"),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const amount =
        element.inputMode === "decimal" ||
        (element.tagName === "DIV" && /\d/.test(element.textContent));
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        (amount && element.scrollWidth > element.clientWidth + 1)
      );
    })
    .map((element) => element.value ?? element.textContent);

/** Checks a screen, and leaves its picture in .cache/screens for a person to look at. */
export const inspector =
  (phone, size = "usual") =>
  async (name, text) => {
    await phone.sees(text);
    await phone.page.screenshot({
      path: `.cache/screens/${size}/${name}.png`,
      animations: "disabled",
    });
    expect.soft(await phone.page.evaluate(cutOff), `${name}: text cut off`).toEqual([]);
    if (size !== "usual") return;
    const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
    const serious = violations.filter(
      ({ impact }) => impact === "serious" || impact === "critical",
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        `${name}: axe`,
      )
      .toEqual([]);
  };
