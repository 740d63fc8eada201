import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { colors } from "@/theme";

import { chromiumOptions } from "./browser";
import { main } from "./shell";

const FONT = "node_modules/@expo-google-fonts/righteous/400Regular/Righteous_400Regular.ttf";

const ICONS = {
  icon: { size: 1024, scale: 1, ink: colors.paper, coin: colors.soft, ground: colors.brand },
  "adaptive-icon": {
    size: 1024,
    scale: 0.68,
    ink: colors.paper,
    coin: colors.soft,
    ground: colors.clear,
  },
  splash: { size: 512, scale: 1, ink: colors.brand, coin: colors.soft, ground: colors.clear },
  "notification-icon": {
    size: 96,
    scale: 1.4,
    ink: colors.paper,
    coin: colors.paper,
    ground: colors.clear,
  },
  favicon: { size: 48, scale: 1.2, ink: colors.paper, coin: colors.soft, ground: colors.brand },
};

// Draws assets/: the wordmark's P, with a coin for its full stop.
main(async () => {
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, { size, scale, ink, coin, ground }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        @font-face { font-family: Mark; src: url(data:font/ttf;base64,${readFileSync(FONT, "base64")}) }
        body { margin: 0; background: ${ground} }
      </style>
      <svg viewBox="-50 -50 100 100" style="display: block"><g transform="scale(${scale})">
        <text x="-29" y="27" font-family="Mark" font-size="78" fill="${ink}">P</text>
        <circle cx="21" cy="21" r="6.5" fill="${coin}"/>
      </g></svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === colors.clear });
  }
  await browser.close();
});
