import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const MIN_TARGET_SIZE = 44;
const LAYOUT_SETTLE_MS = 450;

function listSmallTargets(page: Page) {
  return page.evaluate((minSize) => {
    const selector =
      'button, input, textarea, a[href], [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
      .map(
        (element) =>
          `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}×${element.offsetHeight}`,
      );
  }, MIN_TARGET_SIZE);
}

export async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
  );
}

/** A toast that is fading out has low contrast, so a violation must outlast an animation. */
async function listLastingAxeViolations(page: Page) {
  if ((await listAxeViolations(page)).length === 0) return [];
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  return listAxeViolations(page);
}

/**
 * Saves `screenshots/NAME-WIDTH.png` at each phone size, and checks each for axe
 * violations and small targets. A finding fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize()!;
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}-${viewport.width}.png` });
    const label = `${name} at ${viewport.width} px`;
    expect.soft(await listLastingAxeViolations(page), `axe violations on ${label}`).toEqual([]);
    expect.soft(await listSmallTargets(page), `small targets on ${label}`).toEqual([]);
  }
  await page.setViewportSize(initialViewport);
}
