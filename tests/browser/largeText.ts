/**
 * Runs in the page, and does what a phone's text size setting does, which the web build ignores:
 * each text grows by the scale, within the limits that its own props set.
 */
export function scaleText(scale) {
  function limitOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith("__reactFiber"));
    for (
      let fiber = element[key]?.return;
      fiber && typeof fiber.type !== "string";
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  }

  const scaled = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll("div[dir], h1, input")) {
      if (scaled.has(element)) continue;
      scaled.add(element);
      const factor = Math.min(scale, limitOf(element));
      if (factor === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== "normal")
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
