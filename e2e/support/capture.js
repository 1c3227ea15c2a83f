import { mkdir } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MIN_TARGET_SIZE = 48;
const LAYOUT_DELAY_MS = 350;
const SHEET_GAP = 16;
const MAX_UNROLLED_HEIGHT = 2400;

const DEFAULT_VARIANT = {
  name: 'light',
  colorScheme: 'light',
  width: 390,
  height: 844,
  fontScale: 1,
};
const SMALL_WINDOW = { width: 320, height: 568 };
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, ...SMALL_WINDOW, name: 'small-light' },
  // An unrolled window is as high as its content, to show what lies below the fold.
  {
    ...DEFAULT_VARIANT,
    ...SMALL_WINDOW,
    name: 'small-dark',
    colorScheme: 'dark',
    isUnrolled: true,
  },
  { ...DEFAULT_VARIANT, name: 'large-text', fontScale: 2, isUnrolled: true },
];

async function expectNoSeriousViolations(page, stateName) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `accessibility violations in ${stateName}`).toEqual([]);
}

async function expectLargeTargets(page, stateName) {
  const smallTargets = await page
    .locator(
      ':is(button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]):not([aria-hidden="true"] *):visible',
    )
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
  expect.soft(smallTargets, `targets under ${MIN_TARGET_SIZE} points in ${stateName}`).toEqual([]);
}

function measureOverflowHeight(page) {
  return page.locator('div:not([aria-hidden="true"] *)').evaluateAll((elements) => {
    const scrollViews = elements.filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

async function applyVariant(page, { colorScheme, width, height, fontScale, isUnrolled }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate((scale) => globalThis.setFontScale(scale), fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (!isUnrolled) return;

  const unrolledHeight = Math.min(
    height + (await measureOverflowHeight(page)),
    MAX_UNROLLED_HEIGHT,
  );
  await page.setViewportSize({ width, height: unrolledHeight });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Saves one picture per variant, and one sheet with all variants side by side. */
async function saveScreenshots(page, stateName) {
  const layers = [];
  let width = SHEET_GAP;
  let height = 0;

  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const input = await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}.png`,
    });
    if (variant.name === 'dark') await expectNoSeriousViolations(page, `${stateName} (dark)`);
    await expectLargeTargets(page, `${stateName} (${variant.name})`);
    layers.push({ input, left: width, top: SHEET_GAP });
    width += variant.width + SHEET_GAP;
    height = Math.max(height, page.viewportSize().height + 2 * SHEET_GAP);
  }
  await applyVariant(page, DEFAULT_VARIANT);

  await mkdir(`${OUTPUT_DIRECTORY}/sheets`, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'lightslategray' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/sheets/${stateName}.png`);
}

export async function captureState(page, stateName) {
  await expectNoSeriousViolations(page, stateName);
  await expectLargeTargets(page, stateName);
  if (process.env.SCREENSHOTS) await saveScreenshots(page, stateName);
}
